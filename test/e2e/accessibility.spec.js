import { getButton, test } from './support';

const EDGE_CASE_POSTS = [
  {
    packageName: 'example.long',
    appLabel: 'Donaudampfschifffahrtsgesellschaft Mobile Ticketing',
    title: 'A very long title that does not fit on one line of any phone',
    text: `https://example.com/${'a'.repeat(120)}`,
  },
  {
    packageName: 'example.rtl',
    appLabel: 'رسائل',
    category: 'msg',
    title: 'نور حداد',
    text: 'سأصل إلى المحطة في الساعة الخامسة، هل يمكنك انتظاري عند المدخل؟',
  },
  {
    category: 'msg',
    title: '🎉👨‍👩‍👧 Family',
    text: '🎂'.repeat(40),
    isWorkProfile: true,
  },
];

for (const [colorScheme, width] of [
  ['dark', 320],
  ['light', 430],
]) {
  test.describe(`${colorScheme}, ${width} dp: axe finds nothing serious in`, () => {
    test.use({ colorScheme, viewport: { width, height: 760 } });
    test.slow();

    test('Onboarding and the problem states', async ({
      app,
      checkScreen,
      expectWarning,
      openApp,
      restartApp,
      simulator,
    }) => {
      expectWarning('load failed');
      await openApp({ seed: 'onboarding' });
      for (const name of ['onboarding-1', 'onboarding-2']) {
        await checkScreen(name);
        await getButton(app, 'Next').click();
      }
      await getButton(app, 'Open notification access').click();
      await simulator.setAccessGranted(false);
      await checkScreen('onboarding-retry');
      await getButton(app, 'Not now').click();
      await simulator.setPermission('location', 'blocked');
      for (const tab of ['home', 'texts', 'restrooms']) {
        await app.getByTestId(`tab-${tab}`).click();
        await checkScreen(`${tab}-denied`);
      }
      await simulator.setFault('storageRead', true);
      await restartApp();
      await checkScreen('load-error');
    });

    for (const seed of ['empty', 'demo']) {
      test(`every screen of the ${seed} seed`, async ({
        app,
        checkScreen,
        openApp,
        simulator,
      }) => {
        await openApp({ seed });
        await app
          .getByTestId(seed === 'demo' ? 'focus-collect_all' : 'focus-hide_all')
          .click();
        for (const fields of seed === 'demo' ? EDGE_CASE_POSTS : []) {
          await simulator.postNotification(fields);
        }
        for (const tab of ['inbox', 'texts', 'meet-up', 'restrooms', 'home']) {
          await app.getByTestId(`tab-${tab}`).click();
          await checkScreen(tab);
        }
        for (const screen of ['reports', 'settings', 'rules']) {
          await app.getByTestId(`open-${screen}`).click();
          await checkScreen(screen);
          await getButton(app, 'Back').click();
        }
      });
    }

    test('the nested screens, sheets and dialogs', async ({
      app,
      checkScreen,
      openApp,
      restartApp,
      simulator,
    }) => {
      const findFirst = testId => app.getByTestId(testId).first();
      const paths = {
        'focus-summary': ['focus-collect_all', 'focus-off'].map(findFirst),
        allowlist: ['open-rules', 'open-allowlist'].map(findFirst),
        'contact-picker': [
          ...['open-rules', 'open-allowlist'].map(findFirst),
          getButton(app, 'Pick from contacts'),
        ],
        'rule-sheet': ['open-reports', 'report-app'].map(findFirst),
        'delete-dialog': [
          findFirst('open-settings'),
          getButton(app, 'Delete all data'),
        ],
        'app-menu': [
          findFirst('tab-inbox'),
          getButton(app, 'Actions for رسائل'),
        ],
        'meet-up-detail': ['tab-meet-up', 'meet-up-row'].map(findFirst),
        'meet-up-errors': ['tab-meet-up', 'meet-up-create', 'meet-up-save'].map(
          findFirst,
        ),
        'restroom-sheet': ['tab-restrooms', 'restroom-row'].map(findFirst),
      };
      await openApp({ seed: 'demo' });
      await simulator.postNotification(EDGE_CASE_POSTS[1]);
      for (const [name, locators] of Object.entries(paths)) {
        await restartApp();
        for (const locator of locators) {
          await locator.click();
        }
        await checkScreen(name);
      }
    });
  });
}
