const buildSettings = require('./buildSettings');

const inlineBuildSettings = ({ types }) => ({
  visitor: {
    MemberExpression: path => {
      const setting = Object.keys(buildSettings).find(name =>
        path.matchesPattern(`process.env.${name}`),
      );
      if (setting)
        path.replaceWith(types.stringLiteral(buildSettings[setting]));
    },
  },
});

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  // Tests set these settings as they run.
  plugins: api.env('test') ? [] : [inlineBuildSettings],
});
