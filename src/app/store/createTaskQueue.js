/** Returns a function that runs asynchronous tasks one at a time, in call order, and resolves to each one's result. */
export function createTaskQueue() {
    let lastTask = Promise.resolve();

    return (task) => {
        lastTask = lastTask.then(task, task);

        return lastTask;
    };
}
