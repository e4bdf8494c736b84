const { expo } = require('../app.json');

// Icons and config plugins apply to native builds only, which use the repository root.
const { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  extra: { serverPort: process.env.PORT ?? 4000 },
};
