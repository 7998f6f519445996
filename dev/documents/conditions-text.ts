import type { Regulation } from './regulation-book';

export const CONDITIONS: Regulation = {
  title: 'Tournament conditions',
  subtitle: 'The general conditions that every rider accepts with an entry',
  chapters: [
    {
      title: 'Entries',
      clauses: [
        [
          'Entry period',
          'Entries are accepted from the opening date until the deadline shown in the calendar. The time at which an entry reaches the association decides.',
        ],
        [
          'Confirmation',
          'An entry is binding once the association has confirmed it. Classes with a limit on starters are filled in the order of arrival.',
        ],
        [
          'Horses',
          'A member may enter any horse for which they are registered as owner or rider. A horse starts only once in each class.',
        ],
        ['Withdrawal', 'An entry can be withdrawn free of charge until the deadline.'],
      ],
    },
    {
      title: 'Fees and refunds',
      clauses: [
        [
          'Invoice',
          'The association invoices the class fees after the deadline. They are due within 14 days.',
        ],
        [
          'Stabling',
          'Boxes, bedding and electricity are booked with the organiser and paid for separately.',
        ],
        ['Refunds', 'After the deadline, fees are refunded as follows.'],
      ],
      table: [
        ['Tournament or class cancelled', '100%'],
        ['Certificate from a vet or doctor', '75%'],
        ['Stopped because of the weather', '50%'],
        ['Absent without notice', 'no refund'],
      ],
    },
    {
      title: 'On the showground',
      clauses: [
        [
          'Arrival',
          'Riders report to the show office and present the passport of each horse before they unload it.',
        ],
        [
          'Dogs',
          'Dogs are welcome on a lead. They may not enter the arenas or be left in a vehicle.',
        ],
        [
          'Fire safety',
          'Smoking and open flames are forbidden in the stables. Aisles and access roads stay clear at all times.',
        ],
        [
          'Night rest',
          'The stables are quiet from 22:00 to 06:00. Each box shows a phone number that is answered at night.',
        ],
      ],
    },
    {
      title: 'Liability and data',
      clauses: [
        [
          'Insurance',
          'Every horse on the showground is covered by the liability insurance of its keeper.',
        ],
        [
          'Own risk',
          'Riders take part at their own risk. The organiser is liable for intent, for gross negligence and for injury that it causes through its own fault.',
        ],
        [
          'Results',
          'Start lists and results are published with the names of the rider, the horse and the club.',
        ],
        [
          'Photographs',
          'Riders who do not wish to appear in the reports of the association tell the show office before their first class.',
        ],
      ],
    },
  ],
};
