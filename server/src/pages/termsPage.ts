import { TRIAL_DAYS } from '@weektide/core/account/entitlement';
import { DISCLAIMER } from '@weektide/core/disclaimer';
import type { Page } from './page';

export const termsPage: Page = {
  path: '/terms',
  title: 'Terms of use',
  renderBody: (contactLink) => /* HTML */ `
    <p class="summary">${DISCLAIMER} In an emergency, get help at once.</p>
    <p>By using Weektide you agree to these terms. You must be 18 or over.</p>

    <h2>A record, not advice</h2>
    <ul>
      <li>Weektide records what you tell it. It never tells you what dose to take.</li>
      <li>
        Targets, the projected weight and the medication level come from general formulas. They are
        estimates, not measurements or promises.
      </li>
      <li>
        Food values from a photo, label, barcode or description can be wrong. Check them before you
        save, and never rely on them for allergies or insulin dosing.
      </li>
      <li>Your phone can delay or silence a reminder. Don’t rely on reminders alone.</li>
    </ul>

    <h2>Free trial</h2>
    <p>
      Each account gets one free trial of ${TRIAL_DAYS} days. It needs no payment details and
      doesn’t turn into a subscription.
    </p>

    <h2>Subscriptions</h2>
    <ul>
      <li>
        After the trial, logging needs a weekly or yearly subscription. The App Store or Google Play
        shows the price, and charges your store account when you confirm.
      </li>
      <li>
        A subscription renews automatically for the same period until you cancel it in your store
        account. Cancel at least 24 hours before it renews. You keep access until the paid period
        ends.
      </li>
      <li>Deleting the app or your account doesn’t cancel a subscription.</li>
      <li>The store handles refunds under its own rules. Access can end with a refund.</li>
      <li>A subscription belongs to one Weektide account and works on all of its devices.</li>
    </ul>
    <p>Without a subscription you can still read and export your data, and delete your account.</p>

    <h2>Your account and data</h2>
    <p>
      Anyone who can read your email can sign in to your account, so keep your mailbox secure. What
      you log stays yours. You allow us to store and process it only as the
      <a href="./privacy">privacy policy</a> describes.
    </p>

    <h2>Fair use</h2>
    <p>
      Use Weektide for your own records. Don’t try to reach other people’s data, overload the
      service or upload anything unlawful. We may close an account that does.
    </p>

    <h2>Our responsibility</h2>
    <p>
      Weektide is provided as it is, and may sometimes be unavailable or contain errors. As far as
      the law allows, we are not liable for decisions based on its estimates or reminders. Nothing
      here limits your rights as a consumer.
    </p>
    <p>
      On an iPhone,
      <a href="https://www.apple.com/legal/internet-services/itunes/dev/stdeula/"
        >Apple’s standard license agreement</a
      >
      also applies.
    </p>

    <h2>Changes and contact</h2>
    <p>We publish any change to these terms on this page. Questions go to ${contactLink}.</p>
  `,
};
