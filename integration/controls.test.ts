import {DUCT, isAndroid, launch, launchEditing} from './phone';

const styleOf = (phone, node) => phone.rn.StyleSheet.flatten(node.props.style) ?? {};
const ancestorsOf = node => (node.parent ? [node.parent, ...ancestorsOf(node.parent)] : []);

test('a duct that is picked and then refused leaves the picker as it was', async () => {
  const phone = await launch();
  await phone.press(/^Libraries/, 'Add duct');
  await phone.fill({Name: 'Kiln', ...DUCT, Diameter: '900'});
  await phone.press('Save', /^Calculate/, 'New calculation');
  await phone.fill(DUCT);
  await phone.press(/^Traverse/);
  await phone.fill({'Δp 1': '100'});
  await phone.press(/^Section/);

  await phone.pick('Library duct', 'Kiln');
  await phone.sees(/Are the measurements from/);
  await phone.press('Cancel');
  expect(await phone.picked('Library duct')).toBe('Entered here');

  await phone.pick('Library duct', 'Kiln');
  await phone.press('Keep the measurements');
  expect(await phone.picked('Library duct')).toBe('Kiln');
  expect(await phone.textIn('Diameter')).toBe('900');
});

test('a calculation is shared as text, and as a file from the cache', async () => {
  const phone = await launchEditing();
  const {shared, fs} = phone.native;
  await phone.press('Save', 'Share', 'Plain text');
  await phone.until(() => expect(shared[0].message).toContain('800'));
  await phone.press('Share', 'CSV, decimal comma');
  await phone.until(() => expect(shared[1].url).toMatch(/^file:\/\/\/cache\/.+\.csv$/));
  expect(shared[1]).toMatchObject({type: 'text/csv', failOnCancel: false});
  expect(String(fs.disk.get(shared[1].url.slice('file://'.length)))).toContain(';800;');
});

test('the layout follows a new text size', async () => {
  const phone = await launch();
  const padding = async () =>
    styleOf(phone, await phone.control('New calculation')).paddingHorizontal;
  expect(await padding()).toBe(16);
  await phone.library.act(async () => phone.setTextScale(2));
  if (isAndroid) await phone.recreateActivity();
  expect(await padding()).toBe(8);
});

test('screens and dialogs keep clear of a cutout and a bar at the sides', async () => {
  const phone = await launch({insets: {top: 24, bottom: 0, left: 31, right: 47}});
  const isClear = async name =>
    ancestorsOf(await phone.control(name))
      .map(node => styleOf(phone, node))
      .some(style => style.paddingLeft === 31 && style.paddingRight === 47);
  expect(await isClear('New calculation')).toBe(true);
  await phone.press('New calculation');
  await phone.fill(DUCT);
  expect(await isClear('Save')).toBe(true);
  await phone.back();
  await phone.control('Leave');
  const [scrim] = phone.screen.getByTestId('modal').children;
  expect(styleOf(phone, scrim)).toMatchObject({paddingLeft: 31, paddingRight: 47});
});

test('header titles are semibold, which only iOS has to be told', async () => {
  const phone = await launchEditing();
  const [header] = phone.screen.container.queryAll(node => node.props.title === 'Calculation');
  expect(header.props).toMatchObject({
    titleFontFamily: 'Inter-SemiBold',
    titleFontWeight: isAndroid ? 'normal' : '600',
  });
});
