import type { MapFeatures } from '@lagan/domain/archive/mapFeatures';
import { describeApi } from '../support/describeApi';
import { archiveClient, pacificCrossing } from './archiveClient';

const common = { title: 'Manila galleons', countryCode: 'PH', yearFrom: 1565, yearTo: 1815 };

describeApi('map features', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');

  async function features(): Promise<MapFeatures> {
    return (await researcher.get('map/features')).body;
  }

  test('a route comes with its points', async () => {
    const { id } = await curator.add({ ...common, type: 'route', points: pacificCrossing });

    expect((await features()).routes).toEqual([{ ...common, id, points: pacificCrossing }]);
  });

  test('a trade story comes with its ports', async () => {
    const ports = [{ name: 'Manila', lat: 14.59, lon: 120.97 }];
    const { id } = await curator.add({ ...common, type: 'trade', ports });

    expect((await features()).trades).toEqual([{ ...common, id, ports }]);
  });

  test('an expedition names only its published wrecks', async () => {
    const draft = await curator.add({ status: 'draft' });
    const wreck = await curator.add();
    const { id } = await curator.add({
      ...common,
      type: 'expedition',
      wreckIds: [draft.id, wreck.id],
    });

    expect((await features()).expeditions).toEqual([{ ...common, id, wreckIds: [wreck.id] }]);
  });
});
