const {createTouchscreen} = require('./touchscreen');

const PHONE_VIEWPORT = {width: 390, height: 844};

/**
 * Opens the preview in a new browser profile with touch input, under system
 * bars of `insets`. Returns `{page, touchscreen, consoleMessages}`.
 */
async function openPreviewPage(
  browser,
  url,
  {
    viewport = PHONE_VIEWPORT,
    deviceScaleFactor = 1,
    localStorage = [],
    insets,
  } = {},
) {
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor,
    hasTouch: true,
    storageState: {
      cookies: [],
      origins: [{origin: new URL(url).origin, localStorage}],
    },
    permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
  });
  const page = await context.newPage();
  const consoleMessages = [];
  page.on('console', message => consoleMessages.push(message.text()));
  page.on('pageerror', error => consoleMessages.push(error.stack));
  if (insets) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  }
  await page.goto(url);
  await page.getByRole('tab', {name: 'Synth'}).first().waitFor();
  return {page, touchscreen: await createTouchscreen(page), consoleMessages};
}

function openTab(scope, name) {
  return scope.getByRole('tab', {name}).tap();
}

/** Taps `button` and answers the picker with paths or `{name, buffer}` files. */
async function pickFiles(button, files) {
  const [chooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.tap(),
  ]);
  await chooser.setFiles(
    files.map(file =>
      typeof file === 'string'
        ? file
        : {mimeType: 'application/octet-stream', ...file},
    ),
  );
}

module.exports = {openPreviewPage, openTab, pickFiles};
