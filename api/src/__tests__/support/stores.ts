import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, sign, verify, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { serve } from './processes';

/** Each issued by the one before it, with the extensions by which Apple's library knows its chain. */
const CHAIN = {
    root: ['basicConstraints=critical,CA:true'],
    intermediate: ['basicConstraints=critical,CA:true', '1.2.840.113635.100.6.2.1=ASN1:NULL'],
    leaf: ['basicConstraints=CA:false', '1.2.840.113635.100.6.11.1=ASN1:NULL'],
};

/** Signs as the App Store does, under a root of its own. */
export function createAppleSigner(parent: string) {
    const cwd = mkdtempSync(join(parent, 'apple-'));
    writeFileSync(join(cwd, 'empty.cnf'), '');
    const names = Object.keys(CHAIN);
    Object.values(CHAIN).forEach((extensions, at) => {
        const issuer = at > 0 ? `-CA ${names[at - 1]}.pem -CAkey ${names[at - 1]}.key` : '';
        const request = `req -config empty.cnf -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=${names[at]} -keyout ${names[at]}.key -out ${names[at]}.pem ${issuer}`;
        execFileSync('openssl', [...request.trim().split(' '), ...extensions.flatMap(extension => ['-addext', extension])], { cwd, stdio: 'pipe' });
    });
    const x5c = [...names].reverse().map(name => new X509Certificate(readFileSync(join(cwd, `${name}.pem`))).raw.toString('base64'));
    return {
        root: join(cwd, 'root.pem'),
        sign(payload: object) {
            const signed = [
                { alg: 'ES256', x5c },
                { signedDate: Date.now(), ...payload },
            ]
                .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
                .join('.');
            return `${signed}.${sign('sha256', Buffer.from(signed), { key: readFileSync(join(cwd, 'leaf.key')), dsaEncoding: 'ieee-p1363' }).toString('base64url')}`;
        },
    };
}

/** Google's sign-in for service accounts and its subscriptionsv2 route. A number among `purchases` is a status to answer with. */
export async function startPlayStandIn(folder: string, appId: string, purchases: Record<string, object | number>) {
    const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const keyFile = join(folder, 'play-key.json');
    writeFileSync(keyFile, JSON.stringify({ client_email: 'backend@example.test', private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }) }));
    const route = `/androidpublisher/v3/applications/${appId}/purchases/subscriptionsv2/tokens/`;
    const server = await serve(async (request, response) => {
        const answer = (body: object | number) =>
            response.writeHead(typeof body === 'number' ? body : 200, { 'content-type': 'application/json' }).end(JSON.stringify(body));
        if (request.url === '/token') {
            const [header, claims, signature] = new URLSearchParams(await text(request)).get('assertion')!.split('.');
            const isSigned = verify('sha256', Buffer.from(`${header}.${claims}`), publicKey, Buffer.from(signature, 'base64url'));
            return answer(isSigned ? { access_token: 'granted', expires_in: 3600, token_type: 'Bearer' } : 401);
        }
        if (request.headers.authorization !== 'Bearer granted') return answer(401);
        return answer((request.url!.startsWith(route) && purchases[decodeURIComponent(request.url!.slice(route.length))]) || 404);
    });
    return { ...server, keyFile };
}
