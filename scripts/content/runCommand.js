import {ContentError} from './ContentError';

/** Calls `command` with the process's arguments. A fault in the input or in a file operation prints as its message. */
export function runCommand(command) {
    try {
        command(...process.argv.slice(2));
    } catch (error) {
        if (!(error instanceof ContentError) && !error.syscall) {
            throw error;
        }
        console.error(error.message);
        process.exitCode = 1;
    }
}
