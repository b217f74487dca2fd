import { generateKeyPairSync, X509Certificate } from 'node:crypto';

import jsonwebtoken from 'jsonwebtoken';
import jsrsasign from 'jsrsasign';

// The extensions that Apple's library requires of each certificate.
const createMarkerExtension = oid => ({ extname: oid, extn: { null: '' } });
const CA_EXTENSION = { extname: 'basicConstraints', critical: true, cA: true };
const INTERMEDIATE_EXTENSION = createMarkerExtension(
  '1.2.840.113635.100.6.2.1',
);
const LEAF_EXTENSION = createMarkerExtension('1.2.840.113635.100.6.11.1');

const issueCertificate = (name, extensions, issuer) => {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return {
    name,
    privateKey,
    der: new X509Certificate(certificate.getPEM()).raw,
  };
};

/** Signs payloads as the App Store does, under a newly generated chain. */
export const createAppleSigner = () => {
  const root = issueCertificate('Test root', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'Test intermediate',
    [CA_EXTENSION, INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = issueCertificate('Test leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString('base64'),
  );

  return {
    rootCertificate: root.der,
    signPayload: payload =>
      jsonwebtoken.sign(payload, leaf.privateKey, {
        algorithm: 'ES256',
        header: { x5c },
      }),
  };
};
