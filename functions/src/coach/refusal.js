// A proposal that cannot become a card. Its message is what the coach says in its place.

export class Refusal extends Error {
  name = 'Refusal';

  constructor(
    message = 'I couldn’t turn that into a card, so nothing has changed. Tell me the day, the ' +
      'exercise and the numbers, and I’ll try again.',
  ) {
    super(message);
  }
}
