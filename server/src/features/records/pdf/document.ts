import {
  ACKNOWLEDGEMENT,
  dayText,
  DECLARATION,
  nextCheckBy,
  type SignatureField,
} from '@fluebook/contract';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { applianceTable, defectTables, verdict } from './findings';
import { areShort, banner, fact, grid, heading, ink, typed } from './parts';
import type { Sheet } from './sheet';

const TITLE = 'Gas Safety Record';

/** Each signature that is present, as a data: address. */
export type SignatureImages = Partial<Record<SignatureField, string>>;

const masthead = ({ company, serial = 'DRAFT' }: Sheet): Content => ({
  columns: [
    [
      { text: TITLE, bold: true, fontSize: 22, color: ink.brand },
      { text: serial, bold: true, fontSize: 13, marginTop: 2 },
    ],
    {
      alignment: 'right',
      stack: [
        { ...typed(company.name), bold: true, fontSize: 12 },
        typed(company.address),
        typed(`${company.phone} · Company ID ${company.id}`),
      ],
    },
  ],
  marginBottom: 14,
});

function particulars(sheet: Sheet): Content {
  const earlierDay = nextCheckBy(sheet.checkedOn, sheet.nextDue);
  return [
    grid(
      ['*', '*', '*'],
      [
        [
          fact('Premises', sheet.address),
          fact(
            'Landlord or owner',
            sheet.record.ownerName,
            sheet.record.ownerAddress,
          ),
          fact(
            'Engineer',
            sheet.engineerName,
            `Registration number ${sheet.registrationNumber}`,
          ),
        ],
        [
          fact('Date of check', dayText(sheet.checkedOn)),
          fact(
            'Date of issue',
            sheet.serial ? dayText(sheet.issuedOn) : 'Not issued',
          ),
          fact('Next due', dayText(sheet.nextDue)),
        ],
      ],
    ),
    earlierDay
      ? banner(
          'warning',
          `The next check is needed by ${dayText(earlierDay)}`,
          'That is 12 months from the date of the check.',
        )
      : [],
  ];
}

function declaration(
  { record, engineerName }: Sheet,
  signatures: SignatureImages,
): Content {
  const drawn = (image: string | undefined): Content =>
    image
      ? { image, fit: [200, 48], margin: [0, 4, 0, 2] }
      : { text: 'Not signed', marginTop: 4 };
  const absent =
    !signatures.customerSignatureKey && record.customerAbsentReason;
  const fitsItsBox = areShort([record.customerAbsentReason]);
  return [
    {
      unbreakable: true,
      stack: [
        heading('Declaration'),
        { text: DECLARATION, marginBottom: 6 },
        grid(
          ['*', '*'],
          [
            [
              [
                fact("Engineer's signature", engineerName),
                drawn(signatures.engineerSignatureKey),
              ],
              absent
                ? fact(
                    'Customer not present',
                    fitsItsBox ? absent : 'The reason is below.',
                  )
                : [
                    fact("Customer's signature", ACKNOWLEDGEMENT),
                    drawn(signatures.customerSignatureKey),
                  ],
            ],
          ],
        ),
      ],
    },
    absent && !fitsItsBox
      ? fact('Why the customer was not present', absent)
      : [],
  ];
}

export const recordDocument = (
  sheet: Sheet,
  signatures: SignatureImages,
): TDocumentDefinitions => ({
  info: {
    title: `${TITLE} ${sheet.serial ?? 'DRAFT'}`,
    author: sheet.company.name,
    creator: 'Fluebook',
  },
  language: 'en-GB',
  pageSize: 'A4',
  pageMargins: [40, 40, 40, 52],
  defaultStyle: {
    font: 'Record',
    fontSize: 9,
    lineHeight: 1.15,
    color: ink.text,
  },
  watermark: sheet.serial
    ? undefined
    : { text: 'DRAFT', opacity: 0.08, bold: true },
  content: [
    masthead(sheet),
    verdict(sheet.record),
    particulars(sheet),
    applianceTable(sheet.record),
    defectTables(sheet.record),
    declaration(sheet, signatures),
  ],
  // Keeps a heading with its table.
  pageBreakBefore: ({ headlineLevel, startPosition }) =>
    headlineLevel === 1 && startPosition.verticalRatio > 0.88,
  footer: (page, pages) => ({
    columns: [
      'If you smell gas, call the National Gas Emergency Service on 0800 111 999.',
      {
        text: `${sheet.serial ?? 'DRAFT'} · Page ${page} of ${pages}`,
        width: 'auto',
      },
    ],
    margin: [40, 16, 40, 0],
    fontSize: 7.5,
    color: ink.quiet,
  }),
});
