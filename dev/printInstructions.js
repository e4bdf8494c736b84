const { networkInterfaces } = require('node:os');

const port = process.env.RCT_METRO_PORT ?? 8081;
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

console.log(`
Balladry
  In a browser: http://localhost:${port} (use a phone-sized window)
  On a phone:   join this computer's network, then open exp://${lanAddress ?? '<this computer>'}:${port}
                in Expo Go for SDK 57, or scan the QR code below
`);
