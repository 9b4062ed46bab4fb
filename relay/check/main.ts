import { readEnvironment } from '../settings/parseSettings'
import { checkServices } from './checkServices'

const works = await checkServices(readEnvironment(), { mailTo: process.argv[2], print: console.log })
process.exit(works ? 0 : 1)
