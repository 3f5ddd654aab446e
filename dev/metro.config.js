const { createWebConfig } = require('./launch/metroConfig');

module.exports = createWebConfig(__dirname);
