import {
  applianceName,
  categoryLabels,
  checkLabels,
  checkNames,
  flueTypeLabels,
  INSTALLATION,
  joined,
  type ApplianceCheck,
  type CheckName,
  type Defect,
  type GasRecord,
} from '@fluebook/contract';
import type { Content, TableCell } from 'pdfmake/interfaces';
import {
  areShort,
  banner,
  columnTitles,
  grid,
  heading,
  tones,
  typed,
} from './parts';

const BLANK = '–';

const isAdvice = ({ category }: Defect) =>
  category === 'not_to_current_standards';

const answer = (value: boolean | null, yes = 'Yes', no = 'No'): TableCell =>
  value === false
    ? { text: no, bold: true, ...tones.danger }
    : { text: value ? yes : BLANK };

const checkCell = (appliance: ApplianceCheck, check: CheckName) =>
  answer(
    appliance[check],
    check === 'flueOk' && appliance.flueType === 'flueless'
      ? 'Not applicable'
      : 'Yes',
  );

/** The outcome in plain words, for someone who reads no further. */
export function verdict({
  appliances,
  defects,
  tightnessPass,
}: GasRecord): Content {
  const unsafe = appliances.flatMap((appliance, index) =>
    appliance.safeToUse === false
      ? [`Do not use appliance ${applianceName(appliance, index)}.`]
      : [],
  );
  const warnings = defects.filter(
    defect => defect.category && !isAdvice(defect),
  );
  if (unsafe.length > 0 || warnings.length > 0 || tightnessPass === false) {
    return banner(
      'danger',
      'Warning: this check found something that is not safe',
      ...unsafe,
      ...(tightnessPass === false
        ? ['The installation failed its gas tightness test.']
        : []),
      'Read the defects and the action taken, below.',
    );
  }
  if (
    appliances.some(appliance =>
      checkNames.some(check => appliance[check] === false),
    )
  ) {
    return banner(
      'warning',
      'Not every check was passed',
      'Read the checks and the advice, below.',
    );
  }
  return tightnessPass &&
    appliances.length > 0 &&
    appliances.every(({ safeToUse }) => safeToUse)
    ? banner(
        'success',
        'Every appliance on this record was safe to use on the date of the check',
      )
    : [];
}

export const applianceTable = ({
  appliances,
  tightnessPass,
}: GasRecord): Content => [
  heading('Appliances and checks'),
  {
    fontSize: 8,
    stack: [
      grid(
        [12, '*', 34, 36, 36, 28, 44, 38, 26],
        [
          columnTitles([
            '',
            'Appliance and location',
            'Flue type',
            'Pressure (mbar)',
            'CO/CO2 ratio',
            ...checkNames.map(check => checkLabels[check]),
          ]),
          ...appliances.map((appliance, index) => [
            `${index + 1}`,
            [
              { ...typed(appliance.type), bold: true },
              typed(joined([appliance.make, appliance.model], ' ')),
              typed(appliance.location),
            ],
            appliance.flueType ? flueTypeLabels[appliance.flueType] : BLANK,
            appliance.operatingPressureMbar?.toString() ?? BLANK,
            appliance.coCo2Ratio?.toFixed(4) ?? BLANK,
            ...checkNames.map(check => checkCell(appliance, check)),
          ]),
        ],
        {
          headerRows: 1,
          dontBreakRows: areShort(
            appliances.map(
              ({ type, make, model, location }) =>
                type + make + model + location,
            ),
          ),
        },
      ),
    ],
  },
  grid(
    ['*', 74.5],
    [
      [
        { text: 'Gas tightness test', bold: true },
        answer(tightnessPass, 'Pass', 'Fail'),
      ],
    ],
  ),
];

function defectTable(defects: Defect[], { appliances }: GasRecord): Content {
  const rows = defects.map(defect => {
    const number =
      appliances.findIndex(({ id }) => id === defect.applianceId) + 1;
    return [
      number ? `Appliance ${number}` : INSTALLATION,
      defect.category
        ? {
            text: categoryLabels[defect.category],
            ...(isAdvice(defect) ? {} : { bold: true, ...tones.danger }),
          }
        : BLANK,
      typed(defect.description),
      typed(defect.actionTaken),
    ];
  });
  return grid(
    [64, 66, '*', '*'],
    [
      columnTitles(['Where', 'Category', 'Description', 'Action taken']),
      ...rows,
    ],
    {
      headerRows: 1,
      dontBreakRows: areShort(
        defects.flatMap(({ description, actionTaken }) => [
          description,
          actionTaken,
        ]),
      ),
    },
  );
}

export function defectTables(record: GasRecord): Content {
  const advice = record.defects.filter(isAdvice);
  const warnings = record.defects.filter(defect => !isAdvice(defect));
  return [
    heading('Safety defects'),
    warnings.length > 0
      ? defectTable(warnings, record)
      : {
          text: 'None classed as Immediately Dangerous or At Risk.',
          marginBottom: 8,
        },
    advice.length > 0 ? [heading('Advice'), defectTable(advice, record)] : [],
  ];
}
