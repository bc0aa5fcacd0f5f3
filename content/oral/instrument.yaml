questions:
  - id: oral-keeps-instrument-current
    acsCodes: [IR.I.A.K1, IH.I.A.K1]
    source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [Six instrument approaches]}
    question: What keeps you instrument current?
    keyPoints:
      - text: The period is 6 calendar months.
        phrases: [6 months]
      - text: You need 6 instrument approaches.
        phrases: [6 approaches]
      - text: You need holding procedures.
        phrases: [holding]
      - text: You need intercepting and tracking.
        phrases: [intercepting, track]
    followUp: Within what period, and which three tasks?
  - id: oral-instrument-currency-lapsed-more
    acsCodes: [IR.I.A.K1, IH.I.A.K1]
    source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [instrument proficiency check]}
    question: Your instrument currency lapsed more than six months ago. How do you get it back?
    keyPoints:
      - text: Only an instrument proficiency check restores it.
        phrases: [instrument proficiency check, proficiency check]
    followUp: Will approaches with a safety pilot do?
  - id: oral-who-safety-pilot
    acsCodes: [IR.I.A.K1, IH.I.A.K1]
    source: {doc: 14 CFR 91, locator: '91.109', keyTerms: [safety pilot]}
    question: Who may be your safety pilot?
    keyPoints:
      - text: They need at least a private pilot certificate.
        phrases: [private]
      - text: They need the category and class ratings for the aircraft.
        phrases: [category, class, rated]
    followUp: Which certificate, and which ratings?
  - id: oral-much-fuel-airplane-need
    acsCodes: [IR.I.C.K3c, AA.I.G.K2]
    source: {doc: 14 CFR 91, locator: '91.167', keyTerms: [45 minutes]}
    question: Under Part 91, how much fuel does an airplane need for IFR?
    keyPoints:
      - text: Carry fuel to the destination and any required alternate.
        phrases: [alternate]
      - text: Then add 45 minutes at normal cruise.
        phrases: ['45']
    followUp: Where must you be able to fly, and for how long after that?
  - id: oral-airplane-file-ifr-without
    acsCodes: [IR.I.C.K1d, AA.I.G.K2]
    source: {doc: 14 CFR 91, locator: '91.169', keyTerms: ['2,000 feet above the airport elevation']}
    question: Your destination has an instrument approach. Under Part 91, when may an airplane file IFR without an alternate?
    keyPoints:
      - text: The forecast must hold from 1 hour before to 1 hour after your ETA.
        phrases: [1 hour, an hour]
      - text: The ceiling must be at least 2,000 feet.
        phrases: ['2000']
      - text: The visibility must be at least 3 miles.
        phrases: ['3']
    followUp: Give me the time window, the ceiling and the visibility.
  - id: oral-standard-alternate-minimums-airplane
    acsCodes: [IR.I.C.K1d, AA.I.G.K2]
    source: {doc: 14 CFR 91, locator: '91.169', keyTerms: [Ceiling 600 feet]}
    question: What are the standard alternate minimums for an airplane?
    keyPoints:
      - text: A precision approach needs a 600-foot ceiling.
        phrases: ['600', '602']
      - text: A nonprecision approach needs 800 feet.
        phrases: ['800', '802']
      - text: Both need 2 miles.
        phrases: ['2', '602', '802']
    followUp: Give me the ceiling for each kind of approach, and the visibility.
  - id: oral-weather-helicopter-ifr-alternate
    acsCodes: [IH.I.C.K1, ATH.V.A]
    source: {doc: 14 CFR 91, locator: '91.169', keyTerms: [Ceiling 200 feet above]}
    question: What weather must a helicopter's IFR alternate forecast?
    keyPoints:
      - text: The ceiling must be 200 feet above the approach minimum.
        phrases: ['200']
      - text: The visibility must be 1 mile and at least the approach's minimum.
        phrases: ['1']
    followUp: Give me the ceiling and the visibility.
  - id: oral-often-vor-checked-ifr
    acsCodes: [IR.II.C.K2, IH.II.C.K2, AA.I.G.K2]
    source: {doc: 14 CFR 91, locator: '91.171', keyTerms: [preceding 30 days]}
    question: How often is a VOR checked for IFR, and to what tolerances?
    keyPoints:
      - text: Check it within 30 days.
        phrases: ['30']
      - text: A test signal, ground checkpoint or dual check allows 4 degrees.
        phrases: ['4']
      - text: An airborne check allows 6 degrees.
        phrases: ['6']
    followUp: Give me the days, then the degrees on the ground and in the air.
  - id: oral-often-altimeter-static-system
    acsCodes: [IR.II.C.K2, IH.II.C.K2, AA.I.G.K2]
    source: {doc: 14 CFR 91, locator: '91.411', keyTerms: [24 calendar months]}
    question: How often are the altimeter and static system tested for IFR?
    keyPoints:
      - text: They are tested every 24 calendar months.
        phrases: ['24', 2 years]
    followUp: How many calendar months?
  - id: oral-equipment-ifr-add-vfr
    acsCodes: [IR.II.C.K2, IH.II.C.K2, AA.I.G.K2]
    source: {doc: 14 CFR 91, locator: '91.205', keyTerms: [Slip-skid indicator]}
    question: What equipment does IFR add to the VFR list?
    keyPoints:
      - text: You need a generator or alternator.
        phrases: [generator, alternator]
      - text: You need radios for communication and navigation.
        phrases: [radios, navigation]
      - text: You need attitude and heading gyros.
        phrases: [attitude, horizon]
      - text: You need a rate-of-turn indicator and a slip-skid ball.
        phrases: [turn, ball]
      - text: You need an adjustable altimeter.
        phrases: [altimeter]
      - text: You need a clock that shows seconds.
        phrases: [clock]
    followUp: Remember GRABCARD. What is still missing?
  - id: oral-lose-communications-cloud-route
    acsCodes: [IR.VII.A.K1, IH.VII.A.K1, AA.VI.C.K4, ATH.VIII.A]
    source: {doc: 14 CFR 91, locator: '91.185', keyTerms: [route assigned]}
    question: You lose communications in cloud. Which route do you fly?
    keyPoints:
      - text: Fly the route last assigned.
        phrases: [assigned, cleared]
      - text: If on vectors, go direct to the fix, route or airway named in the vector clearance.
        phrases: [vectors]
      - text: Otherwise fly the route that you were told to expect.
        phrases: [expect]
      - text: Failing that, fly the route that you filed.
        phrases: [filed, flight plan]
    followUp: Remember AVEF. Take it letter by letter.
  - id: oral-lose-communications-cloud-altitude
    acsCodes: [IR.VII.A.K1, IH.VII.A.K1, AA.VI.C.K4, ATH.VIII.A]
    source: {doc: 14 CFR 91, locator: '91.185', keyTerms: [highest of the following]}
    question: You lose communications in cloud. Which altitude do you fly?
    keyPoints:
      - text: Fly the highest of three altitudes for each segment.
        phrases: [highest, higher]
      - text: One is the altitude last assigned.
        phrases: [assigned, cleared]
      - text: Another is the minimum IFR altitude.
        phrases: [minimum, mea]
      - text: The third is the altitude that you were told to expect.
        phrases: [expect]
    followUp: There are three candidates. Which are they, and which wins?
  - id: oral-lose-communications-ifr-flight
    acsCodes: [IR.VII.A.K1, IH.VII.A.K1, AA.VI.C.K4, ATH.VIII.A]
    source: {doc: 14 CFR 91, locator: '91.185', keyTerms: [land as soon as practicable]}
    question: You lose communications on an IFR flight in visual conditions. What do you do?
    keyPoints:
      - text: Continue under VFR.
        phrases: [vfr, stay visual, remain visual, vmc]
      - text: Land as soon as practicable.
        phrases: [land]
    followUp: Which rules do you continue under, and for how long?
  - id: oral-no-published-minimum-altitude
    acsCodes: [IR.I.C.K2, IH.I.C.K2]
    source: {doc: 14 CFR 91, locator: '91.177', keyTerms: [mountainous area]}
    question: With no published minimum altitude, how high must you fly under IFR?
    keyPoints:
      - text: In mountainous areas stay 2,000 feet above the highest obstacle.
        phrases: ['2000']
      - text: Elsewhere stay 1,000 feet above it.
        phrases: ['1000']
      - text: Count obstacles within 4 NM of the course.
        phrases: ['4']
    followUp: Give me the clearance in and out of the mountains, and the width.
  - id: oral-fly-down-moca-using
    acsCodes: [IR.I.C.K2, IH.I.C.K2]
    source: {doc: 14 CFR 91, locator: '91.177', keyTerms: [22 nautical miles]}
    question: When may you fly down to the MOCA using VOR?
    keyPoints:
      - text: You must be within 22 NM of the VOR.
        phrases: ['22']
    followUp: How close to the station must you be?
  - id: oral-need-before-flying-ifr
    acsCodes: [IR.III.A.K1, IH.III.A.K1]
    source: {doc: 14 CFR 91, locator: '91.173', keyTerms: [IFR flight plan]}
    question: What do you need before flying IFR in controlled airspace?
    keyPoints:
      - text: File an IFR flight plan.
        phrases: [plan, file]
      - text: Receive an ATC clearance.
        phrases: [clearance, cleared]
    followUp: One thing you send, and one you receive.
  - id: oral-not-airborne-clearance-void
    acsCodes: [IR.III.A.K1, IH.III.A.K1]
    source: {doc: AIM, locator: 5-2-7, keyTerms: [Clearance Void Times]}
    question: You are not airborne by your clearance void time. What now?
    keyPoints:
      - text: Stay on the ground and tell ATC your intentions.
        phrases: [atc, call, new clearance, notify]
      - text: Do so as soon as possible, within the time that ATC allots, which is at most 30 minutes.
        phrases: ['30']
    followUp: Whom do you tell, and within how long?
  - id: oral-reports-make-atc-without
    acsCodes: [IR.V.B.K2, IH.V.B.K2, AA.VI.C.K3, ATH.V.A]
    source: {doc: AIM, locator: 5-3-3, keyTerms: [When vacating any previously assigned]}
    question: Which reports do you make to ATC without being asked, even in radar contact?
    keyPoints:
      - text: Report leaving an assigned altitude.
        phrases: [altitude]
      - text: Report a missed approach.
        phrases: [missed]
      - text: Report a change in true airspeed of 5 percent or 10 knots, whichever is greater.
        phrases: [airspeed, speed, tas]
      - text: Report reaching and leaving a holding fix.
        phrases: [holding]
    followUp: Think about altitudes, approaches, speed and holds.
  - id: oral-navigation-radio-fails-under
    acsCodes: [IR.V.B.K2, IH.V.B.K2, AA.VI.C.K3, ATH.V.A]
    source: {doc: 14 CFR 91, locator: '91.187', keyTerms: [malfunctions]}
    question: A navigation radio fails under IFR. What do you tell ATC?
    keyPoints:
      - text: Say which equipment is affected.
        phrases: [equipment, what failed, which radio]
      - text: Say how far your IFR capability is impaired.
        phrases: [capability, impaired, ability, affect]
      - text: Say what assistance you want.
        phrases: [assistance, help]
    followUp: Beyond your call sign, there are three things.
  - id: oral-climb-standard-instrument-departure
    acsCodes: [IR.V.B.K1, IH.V.B.K1, ATH.III.E]
    source: {doc: AIM, locator: 5-2-9, keyTerms: [200 feet per nautical mile]}
    question: Unless the chart says otherwise, what climb does an IFR departure from a runway assume?
    keyPoints:
      - text: Climb at least 200 feet per nautical mile.
        phrases: ['200']
      - text: Reach 400 feet above the runway's end before turning.
        phrases: ['400']
    followUp: Give me the gradient, and the height before the first turn.
  - id: oral-maximum-holding-speeds
    acsCodes: [IR.III.B.K1, IH.III.B.K1, AA.VI.J.K1, ATH.V.B]
    source: {doc: AIM, locator: 5-3-8, keyTerms: [maximum holding airspeeds]}
    question: What are the maximum holding speeds?
    keyPoints:
      - text: Up to 6,000 feet the limit is 200 knots.
        phrases: ['200']
      - text: From there to 14,000 feet it is 230 knots.
        phrases: ['230']
      - text: Above that it is 265 knots.
        phrases: ['265']
    followUp: There are three altitude bands. Give me each speed.
  - id: oral-time-hold-8-000
    acsCodes: [IR.III.B.K1, IH.III.B.K1, AA.VI.J.K1, ATH.V.B]
    source: {doc: AIM, locator: 5-3-8, keyTerms: [inbound leg]}
    question: How do you time a hold at 8,000 feet?
    keyPoints:
      - text: The inbound leg sets the timing.
        phrases: [inbound]
      - text: It should take 1 minute.
        phrases: [1 minute, 60 seconds, a minute]
    followUp: Which leg matters, and how long is it?
  - id: oral-start-slowing-hold
    acsCodes: [IR.III.B.K1, IH.III.B.K1, AA.VI.J.K1, ATH.V.B]
    source: {doc: AIM, locator: 5-3-8, keyTerms: [3 minutes or less]}
    question: You near your clearance limit with no clearance beyond it. When do you start slowing to hold?
    keyPoints:
      - text: Start when you are 3 minutes or less from the fix.
        phrases: ['3']
    followUp: How long before the fix?
  - id: oral-need-descend-below-mda
    acsCodes: [IR.VI.A.K1, IH.VI.A.K1, AA.VI.D.K1, ATH.V.D]
    source: {doc: 14 CFR 91, locator: '91.175', keyTerms: [normal rate of descent]}
    question: What do you need to descend below the MDA?
    keyPoints:
      - text: You must be in position for a normal descent and landing.
        phrases: [normal]
      - text: You need the required flight visibility.
        phrases: [visibility]
      - text: You need a visual reference for the runway in sight.
        phrases: [runway, approach lights, threshold]
    followUp: 'There are three conditions: position, weather and what you see.'
  - id: oral-not-fly-procedure-turn
    acsCodes: [IR.VI.A.K1, IH.VI.A.K1, AA.VI.D.K1, ATH.V.D]
    source: {doc: 14 CFR 91, locator: '91.175', keyTerms: [procedure turn]}
    question: When may you not fly a procedure turn?
    keyPoints:
      - text: Skip it on radar vectors to final.
        phrases: [vectors]
      - text: Skip it where the chart says NoPT.
        phrases: [nopt, not pt]
      - text: Skip it on a timed approach from a hold.
        phrases: [timed]
    followUp: Think about radar, a note on the chart, and timing.
  - id: oral-visual-descent-point
    acsCodes: [IR.VI.A.K1, IH.VI.A.K1, AA.VI.D.K1, ATH.V.D]
    source: {doc: AIM, locator: 5-4-5, keyTerms: [Visual Descent Point]}
    question: What is a visual descent point?
    keyPoints:
      - text: It is where a stabilized descent to the runway can begin.
        phrases: [stabilized, normal]
      - text: Stay at the MDA until you reach it.
        phrases: [mda, not mda]
    followUp: What may begin there, and from which altitude?
  - id: oral-contact-approach-require
    acsCodes: [IR.VI.A.K1, IH.VI.A.K1, AA.VI.D.K1, ATH.V.D]
    source: {doc: AIM, locator: 5-4-25, keyTerms: [contact approach]}
    question: What does a contact approach require?
    keyPoints:
      - text: The pilot must request it.
        phrases: [request, ask]
      - text: You must stay clear of clouds.
        phrases: [clear clouds]
      - text: You need 1 mile of visibility.
        phrases: ['1']
    followUp: Who asks for it, and what weather do you need?
  - id: oral-visual-approach-require
    acsCodes: [IR.VI.A.K1, IH.VI.A.K1, AA.VI.D.K1, ATH.V.D]
    source: {doc: AIM, locator: 5-4-23, keyTerms: [visual approach]}
    question: What does a visual approach require?
    keyPoints:
      - text: You need the airport or the preceding aircraft in sight.
        phrases: [airport, field, runway, traffic]
      - text: The ceiling must be at least 1,000 feet.
        phrases: ['1000']
      - text: The visibility must be at least 3 miles.
        phrases: ['3']
    followUp: What must you see, and what must the airport report?
  - id: oral-decision-altitude-see-only
    acsCodes: [IR.VI.B.K1, IH.VI.B.K1, AA.VI.E.K1, ATH.V.C]
    source: {doc: 14 CFR 91, locator: '91.175', keyTerms: [red terminating bars]}
    question: At decision altitude you see only the approach lights. How low may you go?
    keyPoints:
      - text: You may descend to 100 feet above the touchdown zone.
        phrases: ['100']
      - text: To go lower on them you need the red terminating or side row bars.
        phrases: [red, runway, threshold]
    followUp: Give me the height, and what lets you go lower.
  - id: oral-obstacle-protection-missed-approach
    acsCodes: [IR.VI.C.K1, AA.VI.I.K1]
    source: {doc: AIM, locator: 5-4-21, keyTerms: [climb gradient]}
    question: What does obstacle protection on a missed approach assume?
    keyPoints:
      - text: You start at the decision altitude or the missed approach point.
        phrases: [point, map, da, decision]
      - text: You climb at least 200 feet per nautical mile.
        phrases: ['200']
    followUp: Where does it start, and how steeply do you climb?
  - id: oral-climb-gradient-copter-missed
    acsCodes: [IH.VI.C.K1, ATH.V.E]
    source: {doc: AIM, locator: 5-4-21, keyTerms: [Copter approaches]}
    question: What climb gradient does a Copter missed approach require?
    keyPoints:
      - text: It requires at least 400 feet per nautical mile.
        phrases: ['400']
    followUp: How many feet per nautical mile?
