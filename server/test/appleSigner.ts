import { webcrypto, X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(5, 0);
const EXTENSIONS = {
  authority: [new BasicConstraintsExtension(true)],
  receiptSigner: [new Extension('1.2.840.113635.100.6.11.1', false, DER_NULL)],
  developer: [],
};

/** Returns a key pair certified for `role` by `issuer`, or by itself if there is no `issuer`. */
export async function createSigner(role, issuer) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${role}`,
      issuer: 'CN=authority',
      publicKey: keys.publicKey,
      signingKey: (issuer ?? keys).privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: EXTENSIONS[role],
    },
    webcrypto,
  );
  return {
    privateKey: keys.privateKey,
    certificateChain: [certificate.toString('base64'), ...(issuer?.certificateChain ?? [])],
    fingerprint: new X509Certificate(certificate.toString('pem')).fingerprint256,
  };
}

export function signPayload(payload, { privateKey, certificateChain }) {
  return new SignJWT(payload)
    .setProtectedHeader({ alg: 'ES256', x5c: certificateChain })
    .sign(privateKey);
}
