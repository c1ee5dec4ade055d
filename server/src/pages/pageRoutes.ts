import { escapeUTF8 } from 'entities';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { RouteScope } from '../http/routes';
import { deleteAccountPage } from './deleteAccountPage';
import { renderPage } from './page';
import { privacyPage } from './privacyPage';
import { termsPage } from './termsPage';

const PAGES = [privacyPage, termsPage, deleteAccountPage];

/** `contactAddress` is a bare address or `Name <address>`. */
function renderContactLink(contactAddress: string): string {
  const [mailbox] = parseAddresses(contactAddress, { flatten: true });
  const address = escapeUTF8(mailbox?.address ?? contactAddress);
  return `<a href="mailto:${address}">${address}</a>`;
}

export function registerPageRoutes(
  scope: RouteScope,
  { contactAddress }: { contactAddress: string },
): void {
  const contactLink = renderContactLink(contactAddress);
  for (const page of PAGES) {
    const otherPages = PAGES.filter((otherPage) => otherPage !== page);
    const html = renderPage(page, otherPages, contactLink);
    scope.get(page.path, (_request, reply) => reply.type('text/html; charset=utf-8').send(html));
  }
}
