import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { nativeCalendar } from '../calendar';

jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { saved: 'saved' },
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const createEvent = Calendar.createEventInCalendarAsync as jest.Mock;
const requestPermission = Calendar.requestCalendarPermissionsAsync as jest.Mock;
const TEXTS = { title: 'Rheinland Open', location: 'Aachen', notes: 'Rheinland' };
const EVENT = { ...TEXTS, startDate: '2027-03-27', endDate: '2027-03-31' };

function setIosVersion(version: string): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  createEvent.mockResolvedValue({ action: 'done', id: null });
});

if (Platform.OS === 'ios') {
  beforeEach(() => setIosVersion('17.0'));

  it('passes local dates with an inclusive end', async () => {
    await nativeCalendar.addAllDayEvent(EVENT);
    expect(createEvent).toHaveBeenCalledWith({
      ...TEXTS,
      allDay: true,
      startDate: new Date(2027, 2, 27),
      endDate: new Date(2027, 2, 31),
    });
  });

  it.each([
    ['saved', 'saved'],
    ['canceled', 'cancelled'],
    ['deleted', 'cancelled'],
  ])('maps the action %s to %s', async (action, expected) => {
    createEvent.mockResolvedValue({ action, id: null });
    expect(await nativeCalendar.addAllDayEvent(EVENT)).toBe(expected);
  });

  it('opens the editor on iOS 16 once the permission is granted', async () => {
    setIosVersion('16.7.8');
    requestPermission.mockResolvedValue({ granted: true });
    await nativeCalendar.addAllDayEvent(EVENT);
    expect(createEvent).toHaveBeenCalledTimes(1);
  });

  it('returns denied on iOS 16 without opening the editor', async () => {
    setIosVersion('16.7.8');
    requestPermission.mockResolvedValue({ granted: false });
    expect(await nativeCalendar.addAllDayEvent(EVENT)).toBe('denied');
    expect(createEvent).not.toHaveBeenCalled();
  });
} else {
  it('passes UTC midnights with an exclusive end', async () => {
    await nativeCalendar.addAllDayEvent(EVENT);
    expect(createEvent).toHaveBeenCalledWith({
      ...TEXTS,
      allDay: true,
      timeZone: 'UTC',
      startDate: new Date('2027-03-27T00:00:00Z'),
      endDate: new Date('2027-04-01T00:00:00Z'),
    });
  });

  it('reports the outcome as unknown', async () => {
    expect(await nativeCalendar.addAllDayEvent(EVENT)).toBe('unknown');
  });
}

it('requests no permission on a current system', async () => {
  await nativeCalendar.addAllDayEvent(EVENT);
  expect(requestPermission).not.toHaveBeenCalled();
});

it('rejects when the editor cannot open', async () => {
  createEvent.mockRejectedValue(new Error('No calendar app'));
  await expect(nativeCalendar.addAllDayEvent(EVENT)).rejects.toThrow('No calendar app');
});
