// `npm run dev:phone` builds the API address from this, since localhost on a phone is the phone.
const { networkInterfaces } = require('node:os');

const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);

if (!lanInterface) {
  console.error('A LAN connection is required: no network interface has an IPv4 address.');
  process.exit(1);
}
console.log(lanInterface.address);
