import { X509Certificate, type KeyObject } from 'node:crypto';
import { jwtVerify, type JWTPayload } from 'jose';

/** DER of OID 1.2.840.113635.100.6.11.1, which Apple puts only in receipt-signing certificates. */
const RECEIPT_SIGNING_OID = Buffer.from('060a2a864886f76364060b01', 'hex');

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.verify(issuer.publicKey);
}

function getSigningKey(certificateChain: string[], rootFingerprint: string): KeyObject {
  const [leaf, intermediate, root] = certificateChain.map(
    (certificate) => new X509Certificate(Buffer.from(certificate, 'base64')),
  );
  if (!leaf || !intermediate || !root) throw new Error('x5c must hold 3 certificates');

  const isTrusted =
    root.fingerprint256 === rootFingerprint &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    leaf.raw.includes(RECEIPT_SIGNING_OID);
  if (!isTrusted) throw new Error('x5c must chain a receipt-signing key to rootFingerprint');
  return leaf.publicKey;
}

/** Returns the payload of the signed transaction `receipt`, or undefined if Apple did not sign it. */
export async function verifyAppleReceipt(
  receipt: string,
  rootFingerprint: string,
): Promise<JWTPayload | undefined> {
  try {
    const { payload } = await jwtVerify(
      receipt,
      ({ x5c = [] }) => getSigningKey(x5c, rootFingerprint),
      { algorithms: ['ES256'] },
    );
    return payload;
  } catch {
    // Verification does no I/O, so every error means that `receipt` is invalid.
    return undefined;
  }
}
