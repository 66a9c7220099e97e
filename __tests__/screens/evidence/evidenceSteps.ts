import { screen, waitFor } from '@testing-library/react-native';
import type { NewItem } from '@lagan/domain/cases/items';
import { v4 as uuid } from 'uuid';
import { sampleJpeg } from '../../../dev/samples/sampleImages';
import { samplePdf } from '../../../dev/samples/samplePdf';
import type { MemoryPhone } from '../../../dev/stand-ins/memoryPhone';
import { fillIn, tap } from '../../support/actions';
import { saveForm } from '../../support/cases';

/** An item whose file is still on the phone that added it. */
export function photoNotUploaded(caption: string): NewItem {
  return {
    type: 'evidence',
    id: uuid(),
    mediaFileId: uuid(),
    mediaKind: 'image',
    caption,
    date: '1804',
    position: { lat: 36, lon: -7 },
  };
}

export const photoFile = async () => ({ name: 'IMG_1.jpg', bytes: await sampleJpeg() });
export const pdfFile = async () => ({ name: 'log.pdf', bytes: await samplePdf() });

export async function addFrom(source: 'Take a photo' | 'Choose photos' | 'Choose a document') {
  await tap('Add evidence');
  await tap(source);
}

export async function addPhoto(phone: MemoryPhone, caption: string) {
  phone.offerFiles([await photoFile()]);
  await addFrom('Choose photos');
  await fillIn({ Caption: caption });
  await saveForm();
}

export async function openNewPdf(phone: MemoryPhone) {
  phone.offerFiles([await pdfFile()]);
  await addFrom('Choose a document');
  await saveForm();
  await tap('log.pdf');
  await tap('Open document');
}

export async function waitForUploads() {
  // Compares a count, because Jest would print the elements at every poll and starve the upload.
  await waitFor(() => expect(screen.queryAllByText(/^Pending/).length).toBe(0));
}
