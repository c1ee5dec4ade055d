import { MANAGE_SUBSCRIPTION_URLS } from '@weektide/core/account/subscriptionPlans';
import type { Page } from './page';

export const deleteAccountPage: Page = {
  path: '/delete-account',
  title: 'Delete your account',
  renderBody: (contactLink) => /* HTML */ `
    <p class="summary">
      Deleting your account doesn’t stop a subscription. Cancel it first in the
      <a href="${MANAGE_SUBSCRIPTION_URLS.apple}">App Store</a> or on
      <a href="${MANAGE_SUBSCRIPTION_URLS.google}">Google Play</a>, or the store will keep charging
      you.
    </p>

    <h2>In the app</h2>
    <ol>
      <li>Open Weektide and go to <strong>Settings</strong>.</li>
      <li>If you want a copy of your log, export it. Deletion can’t be undone.</li>
      <li>Tap <strong>Delete account</strong> and type the confirmation.</li>
    </ol>

    <h2>Without the app</h2>
    <p>
      Write to ${contactLink} from the address that you sign in with, and ask us to delete your
      account. We reply to that address to check that the request is yours, and then delete it.
    </p>

    <h2>What is deleted</h2>
    <p>
      Your email address, plan, every entry and photo, your settings and our record of your
      subscription are erased from our server at once. Each phone where you are signed in erases its
      copy and cancels its reminders the next time the app connects.
    </p>

    <h2>What remains</h2>
    <ul>
      <li>
        Copies in backups, until those are replaced. We keep your account’s random ID, so that your
        other phones erase their copies and we can delete the account again if we ever restore a
        backup.
      </li>
      <li>
        The copy on a phone that was signed out before it could sync. Uninstall the app there to
        erase it.
      </li>
      <li>Reports and exports that you saved or shared.</li>
      <li>Apple’s or Google’s own record of your purchases.</li>
    </ul>
    <p>
      If you come back while your subscription is still running, create a new account and restore
      the purchase on the subscription screen.
    </p>
  `,
};
