// An error whose message is written for the user. Anything else that is thrown is a fault.
export class Refusal extends Error {
    constructor(code, message, options) {
        super(message, options);
        this.name = 'Refusal';
        this.code = code;
    }
}
