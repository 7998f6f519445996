import type { Regulation } from './regulation-book';

export const RULEBOOK: Regulation = {
  title: 'Rulebook',
  subtitle: 'Rules for riders, judges and organisers at all recognised tournaments',
  chapters: [
    {
      title: 'Scope and principles',
      clauses: [
        [
          'Scope',
          'These rules apply at every tournament that the association or one of its regional associations has recognised, from the opening of the stables until the last horse has left.',
        ],
        [
          'Fair sport',
          'Riders treat horses, officials and each other with respect. Nobody may seek an advantage that these rules do not give to every starter.',
        ],
        [
          'Precedence',
          'Where a tournament announcement differs from this book, this book applies. Where both are silent, the judge decides in the interest of the horse.',
        ],
        [
          'Changes',
          'Amendments take effect on the day they are published. Results that were final before that day stand.',
        ],
      ],
    },
    {
      title: 'Welfare of the horse',
      clauses: [
        [
          'First principle',
          'The wellbeing of the horse comes before every placing, schedule and commercial interest.',
        ],
        [
          'Fitness to start',
          'A horse that is lame, exhausted or bleeding may not start. The judge may ask for it to be trotted up on firm ground at any time.',
        ],
        [
          'Daily limit',
          'Horses aged four or five may start in three classes a day, and older horses in five. Classes in hand count as half a start.',
        ],
        [
          'Heat',
          'Above 30 °C the organiser provides shade and water at the in-gate and may shorten the patterns.',
        ],
      ],
    },
    {
      title: 'Riders and divisions',
      clauses: [
        [
          'Membership',
          'A rider needs an active membership on the day of entry and on each day of the tournament.',
        ],
        [
          'Age groups',
          'Riders count as youth until the end of the year in which they turn 18, and as adults from then on.',
        ],
        [
          'Moving up',
          'A rider moves up at the end of the season in which the required points were reached.',
        ],
      ],
      table: [
        ['LK 5, first season', 'no points'],
        ['LK 4, novice', '10 points'],
        ['LK 3, intermediate', '25 points'],
        ['LK 2, advanced', '60 points'],
        ['LK 1, open', '120 points'],
      ],
    },
    {
      title: 'Registration of horses',
      clauses: [
        [
          'Eligibility',
          'Horses and ponies of every breed may start from the age of four. Age is counted from 1 January of the year of birth.',
        ],
        [
          'Identification',
          'Each horse carries a transponder whose 15-digit number matches its passport and the register. The steward may scan it at any time.',
        ],
        [
          'Change of owner',
          'The new owner reports a sale to the office within four weeks. Medals stay with the horse, and points stay with the rider.',
        ],
        [
          'Stallions',
          'Stallions wear a red ribbon on the bridle and may not be shown by youth riders.',
        ],
      ],
    },
    {
      title: 'Vaccination and health',
      clauses: [
        [
          'Influenza',
          'The latest influenza dose may be at most six months and 21 days old on the last day of the tournament.',
        ],
        ['Rest period', 'A horse may not start during the seven days after a vaccination.'],
        [
          'Other vaccines',
          'Protection against tetanus and herpes is recommended. An organiser may require it in the announcement.',
        ],
        [
          'Suspected infection',
          'A horse with a fever, a cough or nasal discharge is isolated at once and examined by the tournament veterinarian at the cost of its owner.',
        ],
      ],
    },
    {
      title: 'Bits and bridles',
      clauses: [
        [
          'Snaffle',
          'Horses aged four and five are shown two-handed in a smooth snaffle or a soft bosal. The mouthpiece is at least 10 mm thick at the corners of the mouth.',
        ],
        [
          'Curb bit',
          'Older horses may be shown one-handed in a curb bit. Only the index finger may lie between split reins.',
        ],
        [
          'Chin strap',
          'The strap is at least 13 mm wide and lies flat. Two fingers must fit between it and the jaw.',
        ],
        [
          'Bit check',
          'The judge may ask any rider to dismount and drop the bridle. A rider who refuses is disqualified from the class.',
        ],
      ],
    },
    {
      title: 'Saddle and attire',
      clauses: [
        [
          'Saddle',
          'A western saddle that fits both horse and rider is required. Silver and other ornaments earn no credit.',
        ],
        [
          'Clothing',
          'Riders wear a long-sleeved shirt with a collar, long trousers and boots with a heel. Chaps are optional in every class.',
        ],
        [
          'Helmet',
          'Youth riders wear a fastened helmet whenever they are mounted. Adults choose between a helmet and a western hat, and a helmet is never marked down.',
        ],
        [
          'Spurs',
          'Spurs are blunt and their rowels turn freely. Using them in front of the cinch leads to a score of zero.',
        ],
      ],
    },
    {
      title: 'The warm-up arena',
      clauses: [
        [
          'Right of way',
          'Riders pass left hand to left hand. The rail belongs to the faster gait, and anyone who halts moves to the centre first.',
        ],
        [
          'Supervision',
          'A steward supervises the arena from 30 minutes before the first class. The instructions of the steward are binding.',
        ],
        [
          'Lungeing',
          'Lungeing is allowed only in the area marked for it, and never among ridden horses.',
        ],
        [
          'Stops and spins',
          'The organiser sets aside times for practising fast circles, stops and spins, and posts them beside the start list.',
        ],
      ],
    },
    {
      title: 'At the in-gate',
      clauses: [
        [
          'Start order',
          'The order is drawn and posted at least one hour before the class. A rider with two horses gets at least five starters between them.',
        ],
        [
          'Time to enter',
          'A rider who has been called three times has 60 seconds to enter the arena, and is otherwise scratched.',
        ],
        [
          'Start number',
          'The number is shown on both sides of the saddle pad or on the back of the rider. A missing or wrong number means disqualification.',
        ],
        [
          'Broken equipment',
          'If equipment breaks before the start, the judge may allow five minutes for a repair or move the rider to the end of the class.',
        ],
      ],
    },
    {
      title: 'Gaits',
      clauses: [
        [
          'Walk',
          'The walk is a flat, four-beat gait. The horse covers ground willingly and carries its head in a natural position.',
        ],
        [
          'Jog',
          'The jog is a soft, two-beat diagonal gait. When it is extended, the stride becomes longer while the rhythm stays the same.',
        ],
        [
          'Lope',
          'The lope is a three-beat gait on the correct lead. A four-beat lope counts as a break of gait.',
        ],
        [
          'Back-up',
          'The horse steps backwards in diagonal pairs, in a straight line and on light contact, without opening its mouth.',
        ],
      ],
    },
    {
      title: 'Scoring',
      clauses: [
        [
          'Base score',
          'Every ride begins with 70 points. The judge adds or subtracts a mark for each manoeuvre and then deducts the penalties.',
        ],
        [
          'Ties',
          'A tie for first place is decided by a run-off. All other ties go to the ride with fewer penalties.',
        ],
      ],
      table: [
        ['Excellent', '+1.5'],
        ['Very good', '+1'],
        ['Good', '+0.5'],
        ['Correct', '0'],
        ['Poor', '-0.5'],
        ['Very poor', '-1'],
        ['Extremely poor', '-1.5'],
      ],
    },
    {
      title: 'Penalties',
      clauses: [
        [
          'Recording',
          'The scribe records each penalty beside the manoeuvre in which it occurred. Score sheets are open to the riders after the class.',
        ],
        [
          'Score of zero',
          'A ride scores zero if the rider goes off pattern, changes the rein hand without cause or falls.',
        ],
      ],
      table: [
        ['Light touch of a pole', '0.5'],
        ['Break of gait for up to two strides', '1'],
        ['Wrong lead', '3'],
        ['Knocking over a marker', '3'],
        ['Refusal', '5'],
        ['Holding the saddle horn', '5'],
      ],
    },
    {
      title: 'Trail',
      clauses: [
        [
          'Purpose',
          'Trail shows a careful, attentive horse that finds its own way through obstacles on a light rein.',
        ],
        [
          'Course',
          'A course has six to ten obstacles and always includes a gate, poles to ride over and a back-through.',
        ],
        [
          'Gate',
          'The rider keeps a hand on the gate from opening to closing, and may change the rein hand to do so.',
        ],
      ],
      table: [
        ['Walk poles', '40 to 60 cm apart'],
        ['Jog poles', '90 to 105 cm apart'],
        ['Lope poles', '180 to 210 cm apart'],
        ['Bridge', 'at least 90 cm wide'],
      ],
    },
    {
      title: 'Reining',
      clauses: [
        [
          'Purpose',
          'The horse is guided through circles, spins and stops with aids that can hardly be seen. Speed earns credit only when it is controlled.',
        ],
        [
          'Circles',
          'Large fast circles and small slow circles differ clearly in size and pace, and meet at the centre of the arena.',
        ],
        [
          'Sliding stop',
          'The horse brings its hind legs under its body and slides in a straight line while its front legs keep moving.',
        ],
        [
          'Spins',
          'The horse turns around its inside hind leg. Turning up to a quarter too far costs one point, and more than that is off pattern.',
        ],
      ],
    },
    {
      title: 'Ranch Riding',
      clauses: [
        [
          'Purpose',
          'The class shows a versatile working horse that moves forward freely, as it would across open country.',
        ],
        [
          'Manoeuvres',
          'Each pattern includes walk, trot and lope in both directions, an extended trot, an extended lope, a stop and a back-up.',
        ],
        [
          'Seat',
          'The rider may post or stand in the stirrups at the extended trot, and may then hold the saddle horn.',
        ],
        [
          'Turnout',
          'Plain working equipment is preferred. Hoof polish, banded manes and tail extensions are not allowed.',
        ],
      ],
    },
    {
      title: 'Western Horsemanship',
      clauses: [
        [
          'Purpose',
          'The judge marks the seat of the rider, the use of the aids and the precision of a short pattern.',
        ],
        [
          'Position',
          'Ear, shoulder, hip and heel form a vertical line. The hands are quiet, and the rider looks ahead along the track.',
        ],
        [
          'Markers',
          'A transition is made when the shoulder of the horse is level with the marker, at a distance of about one metre.',
        ],
        [
          'Rail work',
          'The pattern makes up four fifths of the result. The finalists then ride together on the rail in all three gaits.',
        ],
      ],
    },
    {
      title: 'Western Pleasure',
      clauses: [
        [
          'Purpose',
          'The horses are shown together on the rail. The best horse looks comfortable to ride, with pure gaits and smooth transitions.',
        ],
        [
          'Group size',
          'At most twelve horses are in the arena at once. Larger classes are divided into heats with a final.',
        ],
        [
          'Overtaking',
          'Overtaking on the inside is allowed and is not marked down if the horse keeps its rhythm.',
        ],
        [
          'Head carriage',
          'A horse whose ears stay below its withers, or whose nose stays behind the vertical, for more than five strides is not placed.',
        ],
      ],
    },
    {
      title: 'Showmanship at Halter',
      clauses: [
        [
          'Purpose',
          'The judge marks how the handler prepares and presents the horse. Its conformation is not judged.',
        ],
        [
          'Leading',
          'The handler walks on the left, between the eye and the shoulder of the horse, and does not touch it during the pattern.',
        ],
        [
          'Inspection',
          'The horse stands square. As the judge walks around it, the handler changes sides so as never to block the view.',
        ],
        ['Turns', 'Turns of more than 90 degrees are made to the right, away from the handler.'],
      ],
    },
    {
      title: 'Protests and appeals',
      clauses: [
        [
          'Who may protest',
          'Any starter in the class, or the guardian of a youth rider, may protest against a breach of these rules. The marks of a judge cannot be contested.',
        ],
        [
          'Form',
          'A protest is handed to the show office in writing within 30 minutes of the result, with a deposit of €50.',
        ],
        [
          'Decision',
          'The steward, the organiser and a judge who was not involved hear both sides and decide on the same day. If they uphold the protest, the deposit is returned.',
        ],
        ['Appeal', 'An appeal must reach the office of the association within 14 days.'],
      ],
    },
    {
      title: 'German terms',
      clauses: [
        [
          'Use',
          'Announcements at most tournaments are made in German. These are the terms that riders hear most often.',
        ],
      ],
      table: [
        ['Prüfung', 'class'],
        ['Nennung', 'entry'],
        ['Nennschluss', 'entry deadline'],
        ['Meldestelle', 'show office'],
        ['Abreiteplatz', 'warm-up arena'],
        ['Zügel', 'reins'],
        ['Gebiss', 'bit'],
        ['Rückwärtsrichten', 'back-up'],
        ['Galoppwechsel', 'lead change'],
        ['Regelverstoß', 'breach of the rules'],
        ['Siegerehrung', 'prize-giving'],
      ],
    },
  ],
};
