/** A made-up company. Its number is from Ofcom's range for drama. */
export const sampleCompany = {
  COMPANY_NAME: 'Airedale Warmth Ltd',
  COMPANY_ID: '000417',
  COMPANY_ADDRESS: 'Unit 6, Tenter Yard, Leeds LS4 2AZ',
  COMPANY_PHONE: '0113 496 0100',
  SERIAL_PREFIX: 'AW',
  MAIL_FROM: 'Airedale Warmth <office@airedale.example>',
};
