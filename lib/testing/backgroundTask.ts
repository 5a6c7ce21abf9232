const defined = new Map()
const registered = new Map()

/** expo-task-manager */
export const taskManager = { defineTask: (name, run) => void defined.set(name, run) }

/** expo-background-task */
export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name, options) {
    if (!defined.has(name)) throw new Error(`Task '${name}' is not defined`)
    if (!registered.has(name)) registered.set(name, options)
  },
  unregisterTaskAsync: async (name) => void registered.delete(name)
}

/** The system gives each registered task a run. Answers with their results. */
export const runBackgroundTasks = () =>
  Promise.all([...registered.keys()].map((name) => defined.get(name)({})))
