const { cpSync } = require('node:fs')
const { join } = require('node:path')

// Expo takes the page from a `public` folder inside the project, and refuses a link to another.
cpSync(join(__dirname, '../app/public'), join(__dirname, 'public'), { recursive: true })

module.exports = require('../app/build/metroConfig')(__dirname)
