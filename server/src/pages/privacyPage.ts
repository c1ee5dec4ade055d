import type { Page } from './page';

export const privacyPage: Page = {
  path: '/privacy',
  title: 'Privacy policy',
  renderBody: (contactLink) => /* HTML */ `
    <p class="summary">
      Your log is stored on your phone and on our server, and is used only to run the app for you.
      We show no ads, don’t track you, and never sell your data.
    </p>

    <h2>What we store</h2>
    <ul>
      <li>
        <strong>Your email address</strong>, to send you sign-in codes, and when you created your
        account and last used it.
      </li>
      <li>
        <strong>Health information that you enter or import:</strong> your medication, doses and
        injection sites, sex, birth year, height, weight, goal, activity level, targets, meals,
        water, side effects and notes. We store it with your settings so that it survives a lost
        phone and appears on your other devices.
      </li>
      <li>
        <strong>Photos that you save with a meal</strong>, with their location and camera details
        removed.
      </li>
      <li>
        <strong>Your trial and subscription:</strong> when the trial ends, the store’s reference for
        your subscription, and whether it is active. We never see your payment details.
      </li>
    </ul>

    <h2>What we use but don’t keep</h2>
    <p>
      Photos, descriptions, searches and barcodes that you send for a food estimate are read on our
      own servers. They go to no outside AI service and train no model. We keep only what you save.
    </p>
    <p>
      To limit sign-in attempts, we hold a scrambled form of your IP address and email address for
      up to three days. Our server’s logs contain no email address or health information.
    </p>

    <h2>What others receive</h2>
    <ul>
      <li>
        <strong>Apple or Google</strong> handles your payment under its own privacy policy. When you
        subscribe, it receives a random account ID, and we ask it whether the subscription is
        active. It receives nothing from your log.
      </li>
      <li>
        <strong>Google, on Android only.</strong> The barcode scanner is Google’s ML Kit. It reads
        barcodes on your phone, and sends Google its own diagnostics and usage statistics, such as
        your phone’s model, the app’s name and version, device or installation identifiers, timings
        and error codes. See
        <a href="https://developers.google.com/ml-kit/android-data-disclosure"
          >what ML Kit collects</a
        >.
      </li>
      <li>
        <strong>The services that host our server and deliver our email</strong> handle data only
        for that purpose. Our emails never name your medication.
      </li>
      <li><strong>Anyone you choose</strong>, when you share a report or an export.</li>
    </ul>
    <p>We give your data to no one else, unless the law requires it.</p>

    <h2>Permissions</h2>
    <p>
      The app uses the camera only while you photograph or scan food, and reads only the photos and
      files that you pick. Reminders are scheduled on your phone and never name your medication. You
      can refuse any permission and still log by hand.
    </p>

    <h2>How long we keep it</h2>
    <p>
      We keep your data until you delete it. When you delete an entry, we erase its values and keep
      a marker so that your other devices delete it too. The marker can show the kind of entry, its
      date and a symptom’s name. A deleted meal’s photo is erased after about 30 days.
    </p>
    <p>
      <a href="./delete-account">Deleting your account</a> erases your entries, markers and photos
      from our server at once. Copies can remain in backups until those are replaced.
    </p>

    <h2>Security</h2>
    <p>
      Data travels between the app and our server over an encrypted connection. It is not end-to-end
      encrypted, so the people who run the server are able to access it.
    </p>

    <h2>Your choices</h2>
    <p>
      You can correct or delete any entry in the app. In Settings you can export everything or
      delete your account, with or without a subscription. Where the law gives you further rights,
      such as to object or to withdraw consent, write to us. You can also complain to your data
      protection authority.
    </p>
    <p>Weektide is for people aged 18 or over.</p>

    <h2>Contact</h2>
    <p>Write to ${contactLink} with any question about your data.</p>
  `,
};
