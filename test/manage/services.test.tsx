import {screen} from '@testing-library/react-native';
import {proposeColor} from '../../src/screens/manager/serviceDefaults';
import {servicePalette} from '../../src/theme';
import {buildService} from '../support/builders';
import {press, typeText} from '../support/renderApp';
import {renderManageTab} from './support';

async function openServices(services = [buildService()]) {
  const app = await renderManageTab({board: {services}});
  await press(/^Services/);
  return app;
}

test("the starter set is added in one tap, in the manager's language", async () => {
  const {server} = await renderManageTab({
    board: {services: []},
    phoneState: {languageTags: ['vi-VN']},
  });
  await press(/^Dịch vụ/);

  await press('Thêm các dịch vụ này');

  const [{services}] = server.getRequestBodies('POST /services/batch');
  expect(services[0]).toEqual({
    name: 'Tay gel',
    colorHex: '#EC4899',
    durationMin: 45,
  });
  expect(new Set(services.map(service => service.colorHex)).size).toBe(8);
});

test('a new service gets an unused colour and the chosen duration and weight', async () => {
  const {server} = await openServices();
  await press('Add a service');

  typeText('Name', 'Polish Change');
  await press('Decrease: Duration');
  await press(/^½/, 'radio');
  await press('Save');

  expect(server.getRequestBodies('POST /services')).toMatchObject([
    {
      name: 'Polish Change',
      colorHex: '#DC2626',
      durationMin: 40,
      turnWeight: 0.5,
    },
  ]);
});

test('once every colour is used, the least used one is proposed', () => {
  const services = [...servicePalette, servicePalette[0]].map(({hex}) =>
    buildService({colorHex: hex}),
  );

  expect(proposeColor(services)).toBe('#DC2626');
});

test('a name of 41 characters is refused and kept', async () => {
  await openServices();
  await press('Add a service');

  typeText('Name', 'a'.repeat(41));
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use at most 40 characters.',
  );
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(41));
});

test('archiving is confirmed by name and acknowledged', async () => {
  const {server} = await openServices();
  server.respond('PATCH /services/gel', buildService({archived: true}));
  await press(/Gel Manicure/);

  await press('Archive service');
  expect(screen.getByText('Archive Gel Manicure?')).toBeOnTheScreen();
  await press('Archive service');

  expect(server.getRequestBodies('PATCH /services/gel')).toEqual([
    {archived: true},
  ]);
  expect(screen.getByText('Gel Manicure archived')).toBeOnTheScreen();
});

test('saving after a failed archive does not archive', async () => {
  const {server} = await openServices();
  await press(/Gel Manicure/);
  await press('Archive service');
  await press('Archive service');

  await press('Teal', 'radio');
  await press('Save');

  expect(server.getRequestBodies('PATCH /services/gel').at(-1)).toEqual({
    colorHex: '#14B8A6',
  });
});

test('a service whose name was taken is restored under a new name', async () => {
  const {server} = await openServices([buildService({archived: true})]);
  server.respondWithError('PATCH /services/gel', 409, 'SERVICE_NAME_TAKEN');
  await press(/Gel Manicure/);
  await press('Restore service');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Another service already has this name.',
  );

  typeText('Name', 'Gel Classic');
  await press('Restore service');

  expect(server.getRequestBodies('PATCH /services/gel').at(-1)).toEqual({
    name: 'Gel Classic',
    archived: false,
  });
});

test('leaving an edited service asks first', async () => {
  await openServices();
  await press(/Gel Manicure/);
  await press('Teal', 'radio');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
