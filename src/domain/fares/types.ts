/** `discounted` covers students, senior citizens and persons with disability. */
export type PassengerType = 'regular' | 'discounted';

/** A fare in pesos for each passenger type. */
export type FareQuote = Record<PassengerType, number>;
