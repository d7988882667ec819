import {readPdf} from '../src/services/export/testing/readPdf';
import {DUCT, launch} from './phone';

test('a PDF is set in the bundled fonts, and reaches the share sheet byte for byte', async () => {
  const phone = await launch();
  const {shared, fs} = phone.native;
  await phone.press('Settings');
  await phone.fill({Laboratory: 'Süd Lab'});
  await phone.sees('Saved');
  await phone.press('Back', 'New calculation');
  await phone.fill(DUCT);
  await phone.press('Save', 'Share', 'PDF');
  await phone.until(() => expect(shared).toHaveLength(1));
  expect(shared[0]).toMatchObject({type: 'application/pdf', failOnCancel: false});
  expect(shared[0].url).toMatch(/^file:\/\/\/cache\/calculation-.+\.pdf$/);
  const [first] = readPdf(fs.disk.get(decodeURIComponent(shared[0].url.slice('file://'.length))));
  expect(first.text).toContain('Süd Lab');
  expect(first.text).toContain('Ø 800 mm');
});
