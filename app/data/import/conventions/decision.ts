/** The best guess at one of a file's conventions, and the readings to ask about if the file leaves it open. */
export type Decision<Value> = { guess: Value; options?: Value[] }
