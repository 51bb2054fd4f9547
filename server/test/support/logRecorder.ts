const SECRET_FIELD = /(token|password|inviteCode|signInCode|lat|lng)$/i;
/** A shorter value, such as a latitude of 0, occurs in a log line by coincidence. */
const MIN_SECRET_LENGTH = 6;

/** A log destination that also collects the secrets of every request and response. */
export class LogRecorder {
  readonly lines = [];
  readonly secrets = new Set();

  write(line) {
    this.lines.push(line);
  }

  /** Returns a request listener that collects the secrets which pass through `app`. */
  observe(app) {
    return (request, response) => {
      const token = request.headers.authorization?.split(' ').at(-1);
      const end = response.end.bind(response);
      response.end = (body, ...rest) => {
        const isJson = /json/.test(response.getHeader('content-type'));
        this.collectSecrets([
          {token},
          request.body,
          isJson && body && JSON.parse(body),
        ]);
        return end(body, ...rest);
      };
      app(request, response);
    };
  }

  collectSecrets(value, field = '') {
    if (value && typeof value === 'object') {
      for (const [key, child] of Object.entries(value)) {
        this.collectSecrets(child, key);
      }
    } else if (
      SECRET_FIELD.test(field) &&
      String(value ?? '').length >= MIN_SECRET_LENGTH
    ) {
      this.secrets.add(String(value));
    }
  }

  findLeakedSecrets() {
    const log = this.lines.join('');
    return [...this.secrets].filter(secret => log.includes(secret));
  }

  getErrors() {
    return this.lines
      .map(line => JSON.parse(line))
      .filter(entry => entry.level >= 50);
  }
}
