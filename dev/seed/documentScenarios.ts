import type { DocumentInput, SnapshotPage, Unit } from '../../src/domain/types';
import type { ApiClient } from './ApiClient';
import type { SeededCatalog } from './catalog';
import { getCalendarDate } from './dates';
import { addDocument, addDocumentVersion } from './documents';
import { renderPdf, renderScan } from './renderDocument';

interface DocumentScope {
  companyApi: ApiClient;
  catalog: SeededCatalog;
  unit: Unit;
}

/** Requires the employees of seedScenarios, and must run before the workforce fills the first snapshot page. */
export async function seedDocumentScenarios({ companyApi, catalog, unit }: DocumentScope) {
  const { ppeFiles } = await companyApi.get<SnapshotPage>('/snapshot');
  function getEmployeeId(name: string): string {
    const file = ppeFiles.find(({ employee }) => employee.name === name);
    if (!file) {
      throw new Error(`The first snapshot page has no employee named ${name}`);
    }
    return file.employee.id;
  }
  async function addSample(
    input: Omit<DocumentInput, 'id'>,
    lines: string[],
    format?: 'jpeg' | 'png',
  ) {
    const text = { title: input.title, lines };
    return addDocument(
      companyApi,
      input,
      format ? await renderScan(text, format) : renderPdf(text),
    );
  }

  const { id, title, type } = await addSample(
    { title: 'Latex gloves certificate', type: 'certificate', ppeItemId: catalog.latexGloves.id },
    ['Certificate of approval 9567', 'Withdrawn by the manufacturer.'],
  );
  await companyApi.put(`/documents/${id}`, {
    title,
    type,
    expiryDate: getCalendarDate(-140),
    archived: true,
  });
  await addSample({ title: 'PPE policy', type: 'other' }, [
    '1. PPE is supplied free of charge and replaced when worn or damaged.',
    '2. Every delivery is confirmed by the employee who receives it.',
  ]);
  await addSample(
    {
      title: 'Paper PPE file',
      type: 'scanned_paper_file',
      employeeId: getEmployeeId('Bruno Lima'),
    },
    [
      'Bruno Lima, registration 1077',
      'Safety boots, size 41, certificate 42631',
      'Ear muffs, certificate 14235',
    ],
    'png',
  );
  await addSample(
    {
      title: 'Hard hat certificate',
      type: 'certificate',
      ppeItemId: catalog.hardHat.id,
      expiryDate: getCalendarDate(820),
    },
    [
      'Certificate of approval 31469',
      'Manufacturer: Protecta',
      'Approved against impact and electric shock.',
    ],
  );
  await addSample(
    {
      title: 'Noise survey',
      type: 'risk_assessment',
      unitId: unit.id,
      expiryDate: getCalendarDate(-6),
    },
    [
      'Press line: 92 dB(A). Ear muffs are required.',
      'Assembly: 84 dB(A). Ear plugs are recommended.',
    ],
  );
  await addSample(
    {
      title: 'Goggles certificate',
      type: 'certificate',
      ppeItemId: catalog.goggles.id,
      expiryDate: getCalendarDate(12),
    },
    [
      'Certificate of approval 34082',
      'Manufacturer: Visolux',
      'Approved against flying particles.',
    ],
  );
  const programme = await addSample(
    {
      title: 'Risk management programme',
      type: 'risk_assessment',
      expiryDate: getCalendarDate(540),
    },
    ['Welding: fumes, radiation and burns.', 'Machining: noise and flying particles.'],
  );
  const revisedLines = ['Revision 2 adds the paint booth: solvent vapours.'];
  await addDocumentVersion(
    companyApi,
    programme,
    renderPdf({ title: programme.title, lines: revisedLines }),
  );
  await addSample(
    {
      title: 'Respirator training',
      type: 'training_record',
      employeeId: getEmployeeId('João Pereira'),
      expiryDate: getCalendarDate(300),
    },
    ['João Pereira completed 4 hours on the fit,', 'use and care of half-face respirators.'],
    'jpeg',
  );
}
