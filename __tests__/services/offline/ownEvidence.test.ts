import { limits } from '@lagan/domain/limits';
import { waitFor } from '@testing-library/react-native';
import { openResearchersPhones, type ResearchersPhones } from '../evidence/researchersPhones';

let phone: ResearchersPhones['phone'];
let tablet: ResearchersPhones['tablet'];
let caseId: string;

beforeEach(async () => {
  ({ phone, tablet, caseId } = await openResearchersPhones());
  jest.replaceProperty(limits as { mediaCacheBytes: number }, 'mediaCacheBytes', 1);
});

afterEach(() => [phone, tablet].forEach(({ account }) => account.close()));

/** The second enters the cache before any sync has told of the first's arrival. */
async function uploadTwoPhotosBetweenSyncs() {
  phone.account.sync.stop();
  await phone.addPhoto('Bell');
  await phone.addPhoto('Anchor');
  await phone.account.caseBook.sync();
  await waitFor(() => expect(phone.account.uploads.state.getState().uploads).toEqual([]));
}

test('a full cache holds on to a photo that was just uploaded from a kept case', async () => {
  await phone.account.offline.kept.keep(caseId);

  await uploadTwoPhotosBetweenSyncs();

  expect(phone.mediaPaths()).toHaveLength(2);
});

test('a full cache drops an uploaded photo whose case is not kept', async () => {
  await uploadTwoPhotosBetweenSyncs();

  expect(phone.mediaPaths()).toHaveLength(1);
});
