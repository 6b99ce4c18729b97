import { AMNA } from '../../dev/fakes/api/factories';
import { getButton } from '../support/alerts';
import { captureScreen } from '../support/capture';
import { openContacts } from '../support/contacts';
import { replaceResponse } from '../support/requests';
import { expect, test } from '../support/test';

test('a screen that crashes', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), {
    async beforeLoad(newPage) {
      // Rendering the initial of a name that is not a string throws a TypeError.
      await replaceResponse(newPage, '**/v1/contacts', [{ ...AMNA, displayName: 1 }]);
      // React and the crash reporter log that error, which would fail the test.
      await newPage.addInitScript(() => {
        const logError = console.error;
        console.error = (...args) => {
          if (!args.some((arg) => arg instanceof TypeError)) logError(...args);
        };
      });
    },
  });

  await openContacts(page);

  await expect(getButton(page, 'Open Gulrah again')).toBeVisible();
  await captureScreen(page, 'app/crash');
});
