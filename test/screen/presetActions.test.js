import {act, screen, within} from '@testing-library/react-native';
import {createXml} from '../unit/presets/support/library';
import {
  chooseRowAction,
  expectText,
  failCall,
  listRowLabels,
  openPresets,
  openUserPresets,
  press,
  typeText,
} from './support/presets';

describe('forms', () => {
  test('Save on a factory preset saves under the typed name, author and tags', async () => {
    const app = await openPresets();
    await press('Save');
    typeText('Name', ' Dune ');
    typeText('Author', 'Me');
    typeText('Tags', 'Pad, warm,');

    await press('Save preset');

    expect(app.findPreset('Dune')).toMatchObject({
      author: 'Me',
      tags: ['pad', 'warm'],
    });
  });

  test.each([
    ['Name', '  ', 'Enter a name.'],
    ['Name', 'n'.repeat(65), 'Use at most 64 characters.'],
    ['Name', 'dune', 'You already have a preset with this name.'],
    ['Tags', 't'.repeat(33), 'Keep each tag within 32 characters.'],
  ])('Rename rejects the %s %j', async (label, text, message) => {
    const app = await openUserPresets('Dune', 'Erg');
    await chooseRowAction('Erg', 'Rename');
    typeText(label, text);

    await press('Save changes');

    expectText(message);
    expect(app.findPreset('Erg').revision).toBe(1);
  });

  test('the list shows a new name at once', async () => {
    await openUserPresets('Dune');
    await chooseRowAction('Dune', 'Rename');
    typeText('Name', 'Erg');

    await press('Save changes');

    expect(listRowLabels()).toEqual(['Load Erg']);
  });

  test('a storage error keeps the typed text', async () => {
    const app = await openPresets();
    await press('Save');
    typeText('Name', 'Dune');
    failCall(app.fileSystem, 'writeText');

    await press('Save preset');

    expectText("Can't save this preset");
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dune');
  });

  test('a conflict explains itself and suggests a free name', async () => {
    const app = await openUserPresets('Dune');
    await app.userBank.updateMetadata(app.findPreset('Dune'), {});

    await press('Save');

    expectText(/saved again after you opened it/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dune 2');
  });

  test('a conflict offers to replace the newer version', async () => {
    const app = await openUserPresets('Dune');
    await app.userBank.updateMetadata(app.findPreset('Dune'), {});
    await press('Save');

    await press('Replace “Dune”');

    expect(app.getPatch().preset).toMatchObject({name: 'Dune', revision: 3});
  });

  test('Save as offers to replace the preset that has the typed name', async () => {
    const app = await openUserPresets('Dune', 'Erg');
    const {id} = app.findPreset('Dune');
    await press(/^Current sound/);
    await press('Save as');
    typeText('Name', 'dune');

    await press('Replace “Dune”');

    expect(app.getPatch().preset).toMatchObject({id, revision: 2});
  });

  test.each([
    ['Cancel', ['Load Dune']],
    ['Delete', []],
  ])('Delete asks first, and %s leaves the rows %j', async (answer, labels) => {
    await openUserPresets('Dune');
    await chooseRowAction('Dune', 'Delete');
    expectText('Delete “Dune”?');

    await press(answer);

    expect(listRowLabels()).toEqual(labels);
  });
});

describe('exchange', () => {
  test('an import report waits until an open form is closed', async () => {
    const app = await openPresets();
    await press('Save');
    typeText('Name', 'Dune');

    await act(() => app.importFiles({'notes.txt': 'hello'}));
    expect(screen.getByDisplayValue('Dune')).toBeOnTheScreen();
    await press('Save preset');

    expectText('notes.txt');
  });

  test('pasting other text shows the message of the specification', async () => {
    const app = await openUserPresets();
    app.clipboard.text = 'hello';

    await press('Paste XML');

    expectText("Clipboard doesn't contain a preset.");
  });

  test('a clipboard that drops the text offers Share file', async () => {
    const app = await openUserPresets('Dune');
    app.clipboard.maxLength = 100;
    await chooseRowAction('Dune', 'Copy XML');
    expectText("This preset wasn't copied");

    await press('Share file');

    expect(app.share.shareFile.mock.lastCall[0].path).toMatch(/Dune\.xml$/);
  });

  test('a share error is shown', async () => {
    const app = await openUserPresets('Dune');
    failCall(app.fileSystem, 'writeText');

    await chooseRowAction('Dune', 'Share file');

    expectText("Can't share this preset");
  });

  test('an import names each rejected file and its cause', async () => {
    const app = await openUserPresets();
    app.filePicker.queueFiles({
      'a.xml': createXml('Dune'),
      'b.xml': createXml('Erg', 'fast'),
    });

    await press('Import file');

    const report = within(screen.getByLabelText('Imported 1 of 2 files'));
    expect(report.getByText('b.xml')).toBeOnTheScreen();
    expect(report.getByText(/grainRate is “fast”/)).toBeOnTheScreen();
  });

  test('an import report lists every failure before any warning', async () => {
    const app = await openUserPresets();
    const badNames = Array.from({length: 40}, (_, index) => `bad ${index}.xml`);

    await act(() =>
      app.importFiles({
        'newer.xml': '<preset version="2"><params pan="0"/></preset>',
        ...Object.fromEntries(badNames.map(name => [name, 'hello'])),
      }),
    );

    const labels = screen
      .getAllByText(/\.xml$/)
      .map(({props}) => props.children);
    expect(labels).toEqual([...badNames, 'newer.xml']);
  });

  test('an import of many files shows its progress', async () => {
    const app = await openUserPresets();
    const {readFile} = app.presetFiles;
    jest
      .spyOn(app.presetFiles, 'readFile')
      .mockImplementation(path =>
        path.endsWith('b.xml') ? new Promise(() => {}) : readFile(path),
      );
    app.filePicker.queueFiles({
      'a.xml': createXml('A'),
      'b.xml': '',
      'c.xml': '',
    });

    await press('Import file');

    expectText('Importing 2 of 3');
  });
});
