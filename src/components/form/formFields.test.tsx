import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { z } from 'zod';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { initializeI18n } from '../../i18n';
import { ServicesProvider } from '../../services/ServicesContext';
import { Button } from '../ui';
import {
  FormCodeField,
  FormDateField,
  FormFieldError,
  FormSelectField,
  FormStepper,
  FormSwitchRow,
  FormTextField,
} from '.';

const QUANTITY_ERROR = 'Enter 1 to 99';
const schema = z.object({
  name: z.string().min(1, 'Enter a name'),
  code: z.string(),
  unitId: z.string(),
  hireDate: z.string().nullable(),
  quantity: z.number(QUANTITY_ERROR).min(1, QUANTITY_ERROR).max(99, QUANTITY_ERROR),
  disposable: z.boolean(),
});
const defaultValues = {
  name: 'Ana',
  code: '',
  unitId: '',
  hireDate: '2026-12-07',
  quantity: 1,
  disposable: false,
};
const unitOptions = [
  ...Array.from({ length: 10 }, (_, index) => ({
    value: `plant-${index}`,
    label: `Plant ${index}`,
  })),
  { value: 'sao-paulo', label: 'São Paulo' },
];
const onSubmit = jest.fn();

function Form() {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <FormCodeField control={control} name="code" label="Code" />
      <FormSelectField control={control} name="unitId" label="Unit" options={unitOptions} />
      <FormDateField control={control} name="hireDate" label="Hire date" clearable />
      <FormStepper control={control} name="quantity" label="Quantity" min={1} max={99} />
      <FormFieldError control={control} name="quantity" />
      <FormSwitchRow control={control} name="disposable" label="Disposable" />
      <Button label="Save" onPress={handleSubmit(values => onSubmit(values))} />
    </>
  );
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function expectSubmittedValues(changedValues: Partial<z.infer<typeof schema>>) {
  await pressButton('Save');
  expect(onSubmit).toHaveBeenCalledWith({ ...defaultValues, ...changedValues });
}

beforeEach(() => {
  onSubmit.mockClear();
  initializeI18n('en');
  render(
    <GestureHandlerRootView>
      <ServicesProvider services={createFakeServices()}>
        <BottomSheetModalProvider>
          <Form />
        </BottomSheetModalProvider>
      </ServicesProvider>
    </GestureHandlerRootView>,
  );
});

it('shows the validation error of a text field', async () => {
  fireEvent.changeText(screen.getByLabelText('Name'), '');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Enter a name' })).toBeOnTheScreen();
});

it.each(['', '0', '100'])('passes the typed quantity "%s" to validation', async text => {
  fireEvent.changeText(screen.getByLabelText('Quantity'), text);
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: QUANTITY_ERROR })).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('steps an out-of-range quantity back into the range', async () => {
  fireEvent.changeText(screen.getByLabelText('Quantity'), '500');
  await pressButton('Decrease Quantity');

  await expectSubmittedValues({ quantity: 99 });
});

it('keeps the first 6 digits of a pasted code', async () => {
  fireEvent.changeText(screen.getByLabelText('Code'), ' 123 456 7');

  await expectSubmittedValues({ code: '123456' });
});

it('selects an option found by a search without accents', async () => {
  await pressButton('Unit: Choose');
  fireEvent.changeText(await screen.findByLabelText('Search'), 'paulo sao');
  fireEvent.press(screen.getByRole('radio'));

  expect(
    screen.getByLabelText('Unit: São Paulo', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('stores the date that the picker confirms', async () => {
  await pressButton('Hire date: 7 Dec 2026');
  fireEvent.changeText(screen.getByLabelText('Hire date'), '2027-03-01');
  await pressButton('Done');

  await expectSubmittedValues({ hireDate: '2027-03-01' });
});

it('stores null for a cleared date', async () => {
  await pressButton('Clear Hire date');

  await expectSubmittedValues({ hireDate: null });
});

it('toggles a switch row', async () => {
  fireEvent.press(screen.getByRole('switch', { name: 'Disposable' }));

  await expectSubmittedValues({ disposable: true });
});
