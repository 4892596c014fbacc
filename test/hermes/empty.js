// What Metro leaves of an unused package.
module.exports = {};
