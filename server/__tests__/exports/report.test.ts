import { cardIdOf, dossierItemIdOf } from '@lagan/domain/cases/items';
import { samplePng } from '../../../dev/samples/sampleImages';
import { offCadiz } from '../../../domain/__tests__/sampleShapes';
import { addNote, caseId, noteId, update } from '../cases/caseClient';
import { addEvidence } from '../media/sampleEvidence';
import { describeApi } from '../support/describeApi';
import { exportClient } from './exportClient';

describeApi("an export's report", getApi => {
  const owner = exportClient(getApi);
  const report = async () => (await owner.read('report.html')).replaceAll('&#x2F;', '/');

  test("gives the case's description", async () => {
    await owner.send(update(caseId, { type: 'case', description: 'Lost in 1915' }));

    expect(await report()).toContain('Lost in 1915');
  });

  test("links a record's sources", async () => {
    await owner.addRecord({ sources: [{ label: 'Log', url: 'https://example.org/log' }] });

    expect(await report()).toContain('Log<br><a href="https://example.org/log"');
  });

  test("keeps a note's line breaks", async () => {
    await owner.send(addNote({ body: 'Bell\n\nAnchor' }));

    expect(await report()).toContain('>Bell\n\nAnchor<');
  });

  test('links a note to its record', async () => {
    const dossierItemId = dossierItemIdOf(caseId, (await owner.addRecord()).id);
    await owner.send(addNote({ dossierItemId }));

    expect(await report()).toContain(`<a href="#${dossierItemId}">Reina Regente</a>`);
  });

  test("keeps a note's earlier versions", async () => {
    await owner.send(addNote({ body: 'Bronze' }), update(noteId, { type: 'note', body: 'Brass' }));

    expect(await report()).toMatch(
      /Brass.*Earlier version.*Bronze|Bronze.*Earlier version.*Brass/s,
    );
  });

  test("gives a zone's kind, area and vertices", async () => {
    await owner.addZone(offCadiz);

    expect(await report()).toMatch(/Search zone, 9,9\d\d[.\d]* km².*36.0000° N, 7.0000° W/s);
  });

  test('embeds a picture that links to its file', async () => {
    await owner.addFile(await samplePng());

    expect(await report()).toMatch(/href="evidence\/001-bell\.\w+"><img src="data:image\/jpeg/);
  });

  test('says when a file never reached the server', async () => {
    await owner.send(addEvidence());

    expect(await report()).toContain('The server does not have this file');
  });

  test('shows a card in its column', async () => {
    await owner.send(addNote({ body: 'Bell' }));
    await owner.add({ type: 'card', id: cardIdOf(noteId), refType: 'note', refId: noteId });

    expect(await report()).toMatch(/To review.*Bell.*In progress/s);
  });

  test("keeps users' text as text", async () => {
    const text = '"><script>';
    const sources = [{ label: text, url: `https://example.org/${text}` }];
    await owner.send(update(caseId, { type: 'case', title: text, description: text }));
    await owner.send(addNote({ body: text }));
    await owner.addRecord({ title: text, summary: text, history: text, sources });
    await owner.addZone(offCadiz, text);
    await owner.addFile(await samplePng(), { caption: text });

    const html = await report();

    expect(html).toContain('&quot;&gt;&lt;script&gt;');
    expect(html).not.toContain('<script');
  });
});
