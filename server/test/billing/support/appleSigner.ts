import { KeyObject, sign, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { addYears } from 'date-fns/addYears';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);
/** Apple's library requires these marker extensions on the intermediate and the leaf. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

async function createCertificate(
  name: string,
  extensions: Extension[],
  issuer?: { name: string; keys: webcrypto.CryptoKeyPair },
) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: addYears(new Date(), -1),
    notAfter: addYears(new Date(), 1),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  });
  return { name, keys, certificate };
}

const encodeJson = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Signs payloads as the App Store does, under a root certificate of its own. */
export async function createAppleSigner() {
  const authority = new BasicConstraintsExtension(true);
  const createMarker = (oid: string) => new Extension(oid, false, DER_NULL);
  const root = await createCertificate('CN=Root', [authority]);
  const intermediate = await createCertificate(
    'CN=Intermediate',
    [authority, createMarker(INTERMEDIATE_OID)],
    root,
  );
  const leaf = await createCertificate('CN=Leaf', [createMarker(LEAF_OID)], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: root.certificate.toString('pem'),
    signPayload(payload: object) {
      const content = `${encodeJson({ alg: 'ES256', x5c })}.${encodeJson(payload)}`;
      const key = KeyObject.from(leaf.keys.privateKey);
      const signature = sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
