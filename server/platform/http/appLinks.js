// Android and iOS read these two files before they let a link to this server open the phone app.
import { arrayOf, object, string } from './schemas.js';

const APP_ID = 'ec.feria.app';

const androidStatement = fingerprint => ({
  relation: ['delegate_permission/common.handle_all_urls'],
  target: {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: [fingerprint],
  },
});

const appleDetail = team => ({
  appIDs: [`${team}.${APP_ID}`],
  components: [{ '/': '/app/*' }],
});

const FILES = {
  'assetlinks.json': {
    summary: 'The Android apps that may open this server’s links',
    shape: arrayOf(
      object({
        relation: arrayOf(string),
        target: object({
          namespace: string,
          package_name: string,
          sha256_cert_fingerprints: arrayOf(string),
        }),
      }),
    ),
    content: config => config.androidFingerprints.map(androidStatement),
  },
  'apple-app-site-association': {
    summary: 'The iOS apps that may open this server’s links',
    shape: object({
      applinks: object({
        details: arrayOf(
          object({
            appIDs: arrayOf(string),
            components: arrayOf(object({ '/': string })),
          }),
        ),
      }),
    }),
    content: config => ({
      applinks: { details: config.appleTeams.map(appleDetail) },
    }),
  },
};

/** With no settings the files name no app, and links open the web build. */
export const appLinkRoutes = async (app, { context: { config } }) => {
  for (const [name, { summary, shape, content }] of Object.entries(FILES))
    app.get(
      `/.well-known/${name}`,
      {
        config: { access: 'guest' },
        schema: { summary, response: { 200: shape } },
      },
      async () => content(config),
    );
};
