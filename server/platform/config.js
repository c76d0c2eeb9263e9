import path from 'node:path';
import { parsePhone } from '@feria/domain/phones';

const SIPA_URL =
  'https://sipa.agricultura.gob.ec/descargas/base-estadistica/modulo_economico';
const PINK_SHEET_PAGE_URL =
  'https://www.worldbank.org/en/research/commodity-markets';

const oneOf = (name, value, allowed) => {
  if (allowed.includes(value)) return value;
  throw new Error(`${name} must be ${allowed.join(' or ')}, not "${value}"`);
};

const readPort = text => {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new Error(`PORT must be a number from 0 to 65535, not "${text}"`);
};

// Trusting every hop would let a client choose its own address, so "on" means one proxy.
const readTrustProxy = text => {
  if (['off', 'false', '0'].includes(text)) return false;
  const hops = ['on', 'true'].includes(text) ? 1 : Number(text);
  return Number.isInteger(hops) ? (_address, hop) => hop < hops : text;
};

const readCodes = (name, text = '', pattern, form) => {
  const codes = text.toUpperCase().match(/[^,\s]+/g) ?? [];
  if (codes.every(code => pattern.test(code))) return codes;
  throw new Error(`${name} must be ${form}, not "${text}"`);
};

const readSupportPhone = text => {
  const { phone } = parsePhone(text);
  if (phone) return phone;
  throw new Error(`SUPPORT_PHONE must be an Ecuadorian mobile, not "${text}"`);
};

export const readConfig = (env = process.env) => {
  const dataDir = path.resolve(env.DATA_DIR || 'data');
  const defaultSync = env.NODE_ENV === 'production' ? 'daily' : 'off';
  return {
    port: readPort(env.PORT || '3000'),
    host: env.HOST || '127.0.0.1',
    dataDir,
    databaseFile: path.join(dataDir, 'feria.sqlite'),
    databaseUrl: env.DATABASE_URL || null,
    mediaDir: path.resolve(env.MEDIA_DIR || path.join(dataDir, 'media')),
    priceSync: oneOf('PRICE_SYNC', env.PRICE_SYNC || defaultSync, [
      'off',
      'daily',
    ]),
    sipaUrl: (env.SIPA_URL || SIPA_URL).replace(/\/$/, ''),
    pinkSheetPageUrl: env.PINK_SHEET_PAGE_URL || PINK_SHEET_PAGE_URL,
    trustProxy: readTrustProxy(env.TRUST_PROXY || 'off'),
    androidFingerprints: readCodes(
      'ANDROID_CERT_SHA256',
      env.ANDROID_CERT_SHA256,
      /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
      '32 pairs of hexadecimal digits joined by colons',
    ),
    appleTeams: readCodes(
      'APPLE_TEAM',
      env.APPLE_TEAM,
      /^[\dA-Z]{10}$/,
      '10 letters and digits',
    ),
    supportPhone: env.SUPPORT_PHONE
      ? readSupportPhone(env.SUPPORT_PHONE)
      : null,
    logLevel: oneOf('LOG_LEVEL', env.LOG_LEVEL || 'warn', [
      'silent',
      'error',
      'warn',
      'info',
    ]),
  };
};
