import { describe, expect, it } from 'vitest';
import { buildAuthorization } from './authorization';

// The example in section 3.9.1 of RFC 7616.
const CREDENTIALS = { username: 'Mufasa', password: 'Circle of Life' };
const REQUEST = {
  method: 'GET',
  uri: '/dir/index.html',
  clientNonce: 'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ',
};
const buildChallenge = algorithm =>
  `Digest realm="http-auth@example.org", qop="auth, auth-int", algorithm=${algorithm}, nonce="7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v"`;

const answerChallenges = (...challenges) =>
  buildAuthorization(challenges, CREDENTIALS, REQUEST);

describe('buildAuthorization', () => {
  it('prefers SHA-256 to MD5', () => {
    expect(
      answerChallenges(buildChallenge('MD5'), buildChallenge('SHA-256')),
    ).toContain(
      'response="753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1"',
    );
  });

  it('prefers MD5 to Basic', () => {
    expect(
      answerChallenges('Basic realm="camera"', buildChallenge('MD5')),
    ).toContain('response="8ca523f5e9506fed4657c9700eebdbec"');
  });

  it('uses Basic when nothing else is offered', () => {
    expect(answerChallenges('Basic realm="camera"')).toBe(
      `Basic ${btoa('Mufasa:Circle of Life')}`,
    );
  });

  it('sends nothing for an unknown scheme', () => {
    expect(answerChallenges('Negotiate')).toBeUndefined();
  });
});
