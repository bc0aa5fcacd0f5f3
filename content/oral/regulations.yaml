questions:
  - id: oral-makes-event-accident-ntsb
    acsCodes: [PA.III.A.K8, PH.III.B.K8, AI.II.J.K2, HI.II.K.K2]
    source: {doc: 49 CFR 830, locator: '830.2', keyTerms: [Aircraft accident, Substantial damage]}
    question: What makes an event an accident for the NTSB?
    keyPoints:
      - text: Someone dies or has a serious injury.
        phrases: [injury, death, injured]
      - text: Or the aircraft has substantial damage.
        phrases: [substantial]
    followUp: One test is about people and one about the aircraft.
  - id: oral-flight-fire-land-safely
    acsCodes: [PA.III.A.K8, PH.III.B.K8, AI.II.J.K2, HI.II.K.K2]
    source: {doc: 49 CFR 830, locator: '830.5', keyTerms: [immediately, In-flight fire]}
    question: You have an in-flight fire and land safely. Whom do you tell, and when?
    keyPoints:
      - text: Notify the NTSB.
        phrases: [ntsb]
      - text: Do so immediately.
        phrases: [immediately, right away, soon as, at once]
    followUp: Which agency, and how soon?
  - id: oral-written-report-accident-due
    acsCodes: [PA.III.A.K8, PH.III.B.K8, AI.II.J.K2, HI.II.K.K2]
    source: {doc: 49 CFR 830, locator: '830.15', keyTerms: [within 10 days]}
    question: When is the written report of an accident due?
    keyPoints:
      - text: File it within 10 days.
        phrases: ['10']
    followUp: How many days do you have?
  - id: oral-certificates-aircraft
    acsCodes: [PA.I.B.K1a, PH.I.B.K1a, CA.I.B.K1a, CH.I.B.K1a, AI.III.B.K1a, HI.III.B.K1a]
    source: {doc: 14 CFR 91, locator: '91.203', keyTerms: [airworthiness certificate, registration certificate]}
    question: Which certificates must be in the aircraft?
    keyPoints:
      - text: The airworthiness certificate must be displayed.
        phrases: [airworthiness]
      - text: The registration must be aboard.
        phrases: [registration]
    followUp: There are two. Which is missing?
  - id: oral-where-find-aircraft-binding
    acsCodes: [PA.I.B.K1, PH.I.B.K1, CA.I.B.K1, CH.I.B.K1, AI.III.B.K1, HI.III.B.K1]
    source: {doc: 14 CFR 91, locator: '91.9', keyTerms: [operating limitations]}
    question: Where do you find the aircraft's binding operating limitations?
    keyPoints:
      - text: They are in the approved flight manual.
        phrases: [flight manual, handbook]
      - text: They are also in its markings and placards.
        phrases: [placards, marking]
    followUp: One is a book, and the rest are on the panel.
  - id: oral-who-decides-whether-aircraft
    acsCodes: [PA.I.B.K1e, PH.I.B.K1e, CA.I.B.K1, CH.I.B.K1, AI.III.B.K1, HI.III.B.K1]
    source: {doc: 14 CFR 91, locator: '91.7', keyTerms: [condition for safe flight]}
    question: Who decides whether the aircraft is safe for this flight?
    keyPoints:
      - text: The pilot in command decides.
        phrases: [pilot in command, pilot, i do, me]
    followUp: Is it the owner, the mechanic or someone else?
  - id: oral-minimum-safe-altitudes-airplane
    acsCodes: [PA.I.D.K2, AI.II.I.K2]
    source: {doc: 14 CFR 91, locator: '91.119', keyTerms: [congested area, helicopter]}
    question: What are the minimum safe altitudes for an airplane?
    keyPoints:
      - text: Always keep enough height for an emergency landing.
        phrases: [emergency, engine fail, glide]
      - text: Over a congested area, stay 1,000 feet above the highest obstacle within 2,000 feet.
        phrases: ['1000']
      - text: Elsewhere stay 500 feet up, or over open water or sparse areas, 500 feet from any person, vessel, vehicle or structure.
        phrases: ['500']
    followUp: Give me the rule for anywhere, for a town and for elsewhere.
  - id: oral-choose-vfr-cruising-altitude
    acsCodes: [PA.I.D.K2, PH.I.D.K2, AI.II.I.K2, HI.II.J.K2]
    source: {doc: 14 CFR 91, locator: '91.159', keyTerms: [magnetic course]}
    question: How do you choose a VFR cruising altitude when more than 3,000 feet above the surface?
    keyPoints:
      - text: On magnetic courses up to 179 degrees, use odd thousands.
        phrases: [odd]
      - text: On the others, use even thousands.
        phrases: [even]
      - text: Add 500 feet.
        phrases: ['500']
    followUp: What do you fly eastbound and westbound, and what do you add?
  - id: oral-vfr-fuel-reserves-airplane
    acsCodes: [PA.I.D.K3c, AI.II.I.K5c]
    source: {doc: 14 CFR 91, locator: '91.151', keyTerms: [30 minutes, 20 minutes]}
    question: What VFR fuel reserves does an airplane need?
    keyPoints:
      - text: By day you need 30 minutes.
        phrases: [day 30, 30 daytime]
      - text: At night you need 45 minutes.
        phrases: [night 45]
    followUp: Give me the minutes for day and for night.
  - id: oral-vfr-fuel-reserve-helicopter
    acsCodes: [PH.I.D.K3c, HI.II.J.K5c]
    source: {doc: 14 CFR 91, locator: '91.151', keyTerms: [30 minutes, 20 minutes]}
    question: What VFR fuel reserve does a helicopter need?
    keyPoints:
      - text: You need 20 minutes at normal cruise.
        phrases: ['20']
    followUp: How many minutes, day or night?
  - id: oral-carry-act-as-pilot
    acsCodes: [PA.I.A.K4, PH.I.A.K4, AI.III.A.K4, HI.III.A.K4]
    source: {doc: 14 CFR 61, locator: '61.3', keyTerms: [photo identification, medical certificate]}
    question: What must you carry to act as pilot in command?
    keyPoints:
      - text: Carry your pilot certificate.
        phrases: [pilot certificate, license]
      - text: Carry a photo ID.
        phrases: [id, identification, passport, driver]
      - text: Carry your medical qualification.
        phrases: [medical, basicmed]
    followUp: There are three personal documents. Name the rest.
  - id: oral-as-private-pilot-money
    acsCodes: [PA.I.A.K2, PH.I.A.K2, AI.III.A.K2, HI.III.A.K2]
    source: {doc: 14 CFR 61, locator: '61.113', keyTerms: [pro rata share]}
    question: As a private pilot, may you take money from your passengers?
    keyPoints:
      - text: You must pay at least your equal share.
        phrases: [share, pro rata, split]
      - text: Only fuel, oil, airport and rental costs count.
        phrases: [fuel, rental, operating, gas]
    followUp: How much must you pay, and which costs count?
  - id: oral-aircraft-need-type-rating
    acsCodes: [PA.I.A.K2, AI.III.A.K2]
    source: {doc: 14 CFR 61, locator: '61.31', keyTerms: ['category, class, and type rating']}
    question: Which aircraft need a type rating?
    keyPoints:
      - text: Large aircraft need one.
        phrases: [large, '12500']
      - text: So do turbojet airplanes.
        phrases: [turbojet, jet]
    followUp: One test is size and one is the engine.
  - id: oral-new-commercial-certificate-advertise
    acsCodes: [CA.I.A.K2, CH.I.A.K2]
    source: {doc: 14 CFR 119, locator: '119.5', keyTerms: [advertise]}
    question: With a new commercial certificate, may you advertise charter flights in your own aircraft?
    keyPoints:
      - text: Selling transportation needs an operator's certificate from the FAA.
        phrases: [operator, '135', '119', air carrier, operating certificate]
    followUp: Being a pilot is one thing. What would you be acting as?
  - id: oral-holding-out
    acsCodes: [CA.I.A.K2, CH.I.A.K2]
    source: {doc: 14 CFR 110, locator: '110.2', keyTerms: [holding out, Noncommon carriage]}
    question: What is holding out?
    keyPoints:
      - text: It is offering your service to the public.
        phrases: [public, advertise, anyone]
      - text: It marks common carriage.
        phrases: [common]
    followUp: To whom are you offering, and what kind of carriage does that make?
  - id: oral-paid-flying-needs-no
    acsCodes: [CA.I.A.K2, CH.I.A.K2]
    source: {doc: 14 CFR 119, locator: '119.1', keyTerms: [Aerial work operations]}
    question: Name paid flying that needs no Part 119 certificate.
    keyPoints:
      - text: Student instruction and ferry flights need none.
        phrases: [instruction, ferry, training, teach]
      - text: Neither does aerial work such as crop dusting or banner towing.
        phrases: [crop, banner, photography, aerial, survey, patrol]
    followUp: Think of teaching, moving aircraft and aerial work.
  - id: oral-privileges-commercial-pilot
    acsCodes: [CA.I.A.K2]
    source: {doc: 14 CFR 61, locator: '61.133', keyTerms: [compensation or hire]}
    question: What are the privileges of a commercial pilot?
    keyPoints:
      - text: You may act as pilot in command for compensation.
        phrases: [compensation, hire, paid, pay]
      - text: You may carry people or property.
        phrases: [people, person, passenger, cargo, property]
    followUp: What may you be paid for?
  - id: oral-medical-commercial-flying-need
    acsCodes: [CA.I.A.K3, CH.I.A.K3]
    source: {doc: 14 CFR 61, locator: '61.23', keyTerms: [second class medical certificate]}
    question: Which medical does commercial flying need, and how long does it serve?
    keyPoints:
      - text: You need at least a second-class medical.
        phrases: [second, 2nd, class 2]
      - text: It serves for 12 calendar months.
        phrases: ['12', year]
    followUp: Give me the class and the months.
  - id: oral-aircraft-need-annual-100
    acsCodes: [PA.I.B.K1b, PH.I.B.K1b, CA.I.B.K1b, CH.I.B.K1b, AI.III.B.K1b, HI.III.B.K1b]
    source: {doc: 14 CFR 91, locator: '91.409', keyTerms: [12 calendar months, 100 hours]}
    question: When does an aircraft need an annual and a 100-hour inspection?
    keyPoints:
      - text: An annual is due every 12 calendar months.
        phrases: ['12', year]
      - text: The other applies to carrying people for hire, or instructing for hire in an aircraft that you provide.
        phrases: [hire, paid, instruction, compensation]
    followUp: What is the annual's interval, and which flying adds the other?
  - id: oral-airworthiness-directive
    acsCodes: [PA.I.B.K1c, PH.I.B.K1c, CA.I.B.K1c, CH.I.B.K1c, AI.III.B.K1c, HI.III.B.K1c]
    source: {doc: FAA-H-8083-25C, locator: 9-12, keyTerms: [ADs are regulatory]}
    question: What is an airworthiness directive?
    keyPoints:
      - text: It corrects an unsafe condition.
        phrases: [unsafe, safety, defect, recall]
      - text: It is mandatory.
        phrases: [mandatory, must, required, not optional, regulatory]
    followUp: Why is one issued, and is it optional?
  - id: oral-maintenance-yourself-follows
    acsCodes: [PA.I.B.K2, PH.I.B.K2, CA.I.B.K2, CH.I.B.K2, AI.III.B.K2, HI.III.B.K2]
    source: {doc: FAA-H-8083-25C, locator: 9-10, keyTerms: [Preventive maintenance, maintenance record]}
    question: What maintenance may you do yourself, and what follows it?
    keyPoints:
      - text: You may do the preventive maintenance listed in part 43.
        phrases: [preventive, preventative]
      - text: Record the work with the date, your signature and certificate.
        phrases: [record, log, logbook, entry, sign]
    followUp: What is that work called, and what do you write?
  - id: oral-long-medical-last-private
    acsCodes: [PA.I.A.K3, PH.I.A.K3, AI.III.A.K3, HI.III.A.K3]
    source: {doc: 14 CFR 61, locator: '61.23', keyTerms: [60th month, 24th month]}
    question: How long does a medical last for private flying?
    keyPoints:
      - text: Under 40 it lasts 60 calendar months.
        phrases: ['60', 5 years]
      - text: At 40 or older it lasts 24 calendar months.
        phrases: ['24', 2 years]
    followUp: It depends on your age at the exam. Give me both periods.
  - id: oral-keeps-qualified-under-basicmed
    acsCodes: [PA.I.A.K5, PH.I.A.K5, AI.III.A.K3, HI.III.A.K3]
    source: {doc: 14 CFR 61, locator: '61.23', keyTerms: [48 calendar months, medical education course]}
    question: What keeps you qualified under BasicMed?
    keyPoints:
      - text: You need a U.S. driver's license.
        phrases: [driver]
      - text: Take the course every 24 calendar months.
        phrases: ['24', 2 years]
      - text: See a physician every 48 calendar months.
        phrases: ['48', 4 years]
    followUp: Name the license, and the interval for the course and for the exam.
  - id: oral-medical-valid-but-ill
    acsCodes: [PA.I.A.K3, PH.I.A.K3, AI.III.A.K3, HI.III.A.K3]
    source: {doc: 14 CFR 61, locator: '61.53', keyTerms: [medical condition]}
    question: Your medical is valid but you are ill. May you fly?
    keyPoints:
      - text: You must ground yourself while you fall short of the medical standard.
        phrases: [ground, not fly, not allowed, not act, not legal, not may, not fit]
    followUp: What does the rule say about a known deficiency?
  - id: oral-often-need-flight-review
    acsCodes: [PA.I.A.K1, PH.I.A.K1, AI.III.A.K1, HI.III.A.K1]
    source: {doc: 14 CFR 61, locator: '61.56', keyTerms: [24th calendar month]}
    question: How often do you need a flight review, and what can replace one?
    keyPoints:
      - text: You need one every 24 calendar months.
        phrases: ['24', 2 years]
      - text: A checkride or a proficiency program phase also counts.
        phrases: [checkride, wings, rating, proficiency]
    followUp: Give me the interval and one substitute.
  - id: oral-need-carry-passengers-day
    acsCodes: [PA.I.A.K1, PH.I.A.K1, AI.III.A.K1, HI.III.A.K1]
    source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [preceding 90 days, full stop]}
    question: What do you need to carry passengers by day?
    keyPoints:
      - text: You need 3 takeoffs and landings.
        phrases: ['3']
      - text: They must be within 90 days.
        phrases: ['90']
      - text: They must be in the same category and class, and type if a type rating is required.
        phrases: [category, class]
    followUp: How many of what, in how long, and in which aircraft?
  - id: oral-need-carry-passengers-night
    acsCodes: [PA.I.A.K1, PH.I.A.K1, AI.III.A.K1, HI.III.A.K1]
    source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [preceding 90 days, full stop]}
    question: What do you need to carry passengers at night?
    keyPoints:
      - text: You need 3 takeoffs and landings in 90 days.
        phrases: ['3']
      - text: The landings must be to a full stop.
        phrases: [full stop]
      - text: They count from 1 hour after sunset to 1 hour before sunrise.
        phrases: [sunset]
    followUp: What kind of landings, and when does that night begin?
  - id: oral-being-current-differ-being
    acsCodes: [PA.I.A.R1, PH.I.A.R1, AI.III.A.R1, HI.III.A.R1]
    source: {doc: FAA-H-8083-25C, locator: 2-8, keyTerms: [legal, personal minimums]}
    question: How does being current differ from being proficient?
    keyPoints:
      - text: Currency makes the flight legal.
        phrases: [legal, regulation, minimum, rule]
      - text: Proficiency makes it safe.
        phrases: [safe, skill, competent, safety]
    followUp: One satisfies the FAA. What does the other do?
  - id: oral-authority-emergency
    acsCodes: [PA.I.A.K2, PH.I.A.K2, AI.III.A.K2, HI.III.A.K2]
    source: {doc: 14 CFR 91, locator: '91.3', keyTerms: [final authority]}
    question: What authority do you have in an emergency?
    keyPoints:
      - text: You may deviate from any rule of part 91.
        phrases: [deviate, break]
      - text: You may do so as far as needed to meet the emergency.
        phrases: [needed, necessary, required, extent]
    followUp: What may you do about the rules, and how far?
  - id: oral-know-before-cross-country
    acsCodes: [PA.II.A.K4, PH.II.A.K4, AI.V.A.K4, HI.V.A.K4]
    source: {doc: 14 CFR 91, locator: '91.103', keyTerms: [all available information]}
    question: What must you know before a cross-country flight?
    keyPoints:
      - text: Know the weather.
        phrases: [weather]
      - text: Know the fuel required.
        phrases: [fuel]
      - text: Know the runway lengths and your takeoff and landing distances.
        phrases: [runway, distance, performance]
      - text: Know your alternatives and any traffic delays.
        phrases: [alternatives, alternate, delay]
    followUp: Think of the sky, the tanks, the runways and plan B.
  - id: oral-equipment-night-vfr-add
    acsCodes: [PA.I.B.K3, PH.I.B.K3, CA.I.B.K3, CH.I.B.K3, AI.III.B.K3, HI.III.B.K3]
    source: {doc: 14 CFR 91, locator: '91.205', keyTerms: [Visual-flight rules (day), position lights]}
    question: What equipment does night VFR add to the day list?
    keyPoints:
      - text: You need position lights.
        phrases: [position, navigation, nav]
      - text: You need anti-collision lights.
        phrases: [collision, anticollision, beacon, strobe]
      - text: You need a source of electrical power.
        phrases: [source, electrical, alternator, battery]
      - text: You need spare fuses.
        phrases: [fuses, breaker]
      - text: For hire, you need a landing light.
        phrases: [landing]
    followUp: Remember FLAPS. What lights and what spares?
  - id: oral-something-inoperative-no-mel
    acsCodes: [PA.I.B.K3a, PH.I.B.K3a, CA.I.B.K3a, CH.I.B.K3a, AI.III.B.K3a, HI.III.B.K3a]
    source: {doc: 14 CFR 91, locator: '91.213', keyTerms: [Kinds of Operations Equipment List, Deactivated and placarded]}
    question: Something is inoperative and you have no MEL. What do you do?
    keyPoints:
      - text: Check that it is not required by the equipment list, part 91 or an AD.
        phrases: [not required, required, '91.205', equipment list, koel]
      - text: Deactivate or remove it.
        phrases: [deactivate, remove, disable]
      - text: Placard it inoperative.
        phrases: [placard, label]
    followUp: What do you check, and what happens to the item if you go?
  - id: oral-mel
    acsCodes: [PA.I.B.K3b, PH.I.B.K3b, CA.I.B.K3b, CH.I.B.K3b, AI.III.B.K3b, HI.III.B.K3b]
    source: {doc: 14 CFR 91, locator: '91.213', keyTerms: [letter of authorization]}
    question: What is an MEL?
    keyPoints:
      - text: It says what may be inoperative on that aircraft.
        phrases: [inoperative, broken, not working]
      - text: Its letter of authorization must be aboard.
        phrases: [authorization, approved, loa, approval]
    followUp: What does it list, and what paper goes with it?
  - id: oral-aircraft-right-way-over
    acsCodes: [PA.III.B.K3, PH.III.C.K3, AI.VI.B.K3, HI.VI.C.K3]
    source: {doc: 14 CFR 91, locator: '91.113', keyTerms: [In distress, Converging]}
    question: You are converging with other traffic. Which aircraft have the right of way over you, whichever side they are on?
    keyPoints:
      - text: An aircraft in distress comes first.
        phrases: [distress, emergency]
      - text: Balloons come next.
        phrases: [balloons]
      - text: Then come gliders. You also yield to airships and to aircraft that are towing or refueling.
        phrases: [gliders]
    followUp: Who comes before everyone, and which categories come next?
  - id: oral-head-overtaking
    acsCodes: [PA.III.B.K3, PH.III.C.K3, AI.VI.B.K3, HI.VI.C.K3]
    source: {doc: 14 CFR 91, locator: '91.113', keyTerms: [head-on, Overtaking]}
    question: What do you do when head-on, and when overtaking?
    keyPoints:
      - text: Head-on, both turn right.
        phrases: [both right, each right, turn right]
      - text: To overtake, pass on the right.
        phrases: [pass right, overtake right]
    followUp: Which way do you go in each case?
  - id: oral-two-aircraft-approaching-land
    acsCodes: [PA.III.B.K3, PH.III.C.K3, AI.VI.B.K3, HI.VI.C.K3]
    source: {doc: 14 CFR 91, locator: '91.113', keyTerms: [final approach, lower altitude]}
    question: Two aircraft are approaching to land. Who goes first?
    keyPoints:
      - text: The lower one has the right of way.
        phrases: [lower, lowest]
      - text: It may not cut in front of one on final.
        phrases: [not cut, final, not advantage]
    followUp: Does height matter, and can it be abused?
  - id: oral-supplemental-oxygen-required
    acsCodes: [PA.I.H.K1a, PH.I.H.K1a, CA.VIII.A.K1, CH.I.H.K1a, AA.I.E.K5]
    source: {doc: 14 CFR 91, locator: '91.211', keyTerms: [supplemental oxygen]}
    question: Under Part 91, when is supplemental oxygen required?
    keyPoints:
      - text: The crew uses it after 30 minutes above 12,500 feet.
        phrases: ['12500']
      - text: The crew always uses it above 14,000 feet.
        phrases: ['14000']
      - text: Everyone is provided with it above 15,000 feet.
        phrases: ['15000']
    followUp: There are three cabin altitudes. Give me each.
  - id: oral-often-transponder-tested
    acsCodes: [PA.I.B.K1b, PH.I.B.K1b, CA.I.B.K1b, CH.I.B.K1b, IR.II.C.K2, IH.II.C.K2]
    source: {doc: 14 CFR 91, locator: '91.413', keyTerms: [24 calendar months]}
    question: How often must the transponder be tested?
    keyPoints:
      - text: It is tested every 24 calendar months.
        phrases: ['24', 2 years]
    followUp: How many calendar months?
  - id: oral-limits-commercial-airplane-pilot
    acsCodes: [CA.I.A.K2]
    source: {doc: 14 CFR 61, locator: '61.133', keyTerms: [50 nautical miles]}
    question: What limits a commercial airplane pilot who has no instrument rating?
    keyPoints:
      - text: Passengers for hire are barred on cross-country flights beyond 50 NM.
        phrases: ['50']
      - text: They are also barred at night.
        phrases: [night, not night]
    followUp: There is a distance and a time of day.
  - id: oral-high-performance-airplane-need
    acsCodes: [PA.I.A.K2, CA.I.A.K2, AI.II.K.K3]
    source: {doc: 14 CFR 61, locator: '61.31', keyTerms: [200 horsepower]}
    question: What is a high-performance airplane, and what do you need to fly one?
    keyPoints:
      - text: It has an engine of more than 200 horsepower.
        phrases: ['200']
      - text: You need training and an endorsement.
        phrases: [endorsement, sign off, endorse]
    followUp: Give me the horsepower, and what goes in your logbook.
  - id: oral-many-hours-private-pilot
    acsCodes: [PA.I.A.K1]
    source: {doc: 14 CFR 61, locator: '61.109', keyTerms: [40 hours of flight time]}
    question: How many hours does a private pilot certificate in an airplane take under Part 61?
    keyPoints:
      - text: You need at least 40 hours in total.
        phrases: ['40']
      - text: That includes 20 hours of training with an instructor.
        phrases: ['20']
      - text: It also includes 10 hours solo.
        phrases: ['10']
    followUp: Give me the total, the training and the solo time.
  - id: oral-old-student-solo-airplane
    acsCodes: [PA.I.A.K1, PH.I.A.K1, AI.II.J.K1, HI.II.K.K1]
    source: {doc: 14 CFR 61, locator: '61.83', keyTerms: [16 years of age]}
    question: How old must a student be to solo an airplane or a helicopter?
    keyPoints:
      - text: A student pilot must be at least 16 years old.
        phrases: ['16']
    followUp: What is the age for a student pilot certificate?
  - id: oral-old-private-pilot-certificate
    acsCodes: [PA.I.A.K1, PH.I.A.K1, AI.II.J.K1, HI.II.K.K1]
    source: {doc: 14 CFR 61, locator: '61.103', keyTerms: [17 years of age]}
    question: How old must you be for a private pilot certificate in an airplane or a helicopter?
    keyPoints:
      - text: You must be at least 17 years old.
        phrases: ['17']
    followUp: It is a year more than for a student. What age?
  - id: oral-where-aerobatics-prohibited
    acsCodes: [PA.I.E.K1, CA.I.E.K1, AI.II.G.K1]
    source: {doc: 14 CFR 91, locator: '91.303', keyTerms: [aerobatic flight]}
    question: Where and when are aerobatics prohibited?
    keyPoints:
      - text: They are barred over congested areas and open-air crowds.
        phrases: [congested, city, town, crowd, people, not congested, not city]
      - text: They are barred in airport surface areas and within 4 NM of an airway.
        phrases: [airway, not airway, surface area]
      - text: They are barred below 1,500 feet above the surface.
        phrases: ['1500', not 1500]
      - text: They are barred with less than 3 miles of visibility.
        phrases: ['3']
    followUp: Think about what is below you, your height and the visibility.
