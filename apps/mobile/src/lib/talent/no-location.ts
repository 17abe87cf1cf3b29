/** Location is refused or unknown, which no retry mends: a city must be chosen. */
export class NoLocation extends Error {}
