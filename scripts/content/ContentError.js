/** A fault in a content table or in imported statistics. runCommand prints its message without a stack trace. */
export class ContentError extends Error {
    /**
     * @param {string} location A file path, or a row's `location`.
     * @param {string} description
     */
    constructor(location, description) {
        super(`${location}: ${description}`);
        this.name = 'ContentError';
    }
}
