module.exports = require('./build/metroConfig')(__dirname)
