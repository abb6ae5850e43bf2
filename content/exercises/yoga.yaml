- id: seated-mountain
  title: Seated mountain
  introduction: A quiet way to arrive in your body and sit a little taller.
  category: yoga
  symptoms: [fatigue, anxiety, low_mood]
  level: 1
  minutes: 2
  position: seated
  focus: posture, breath
  equipment: [chair]
  traits: []
  steps:
    - Sit with your feet flat and your hands on your thighs.
    - Lower your arms by your sides and turn your palms forwards.
    - Grow tall through the top of your head.
    - Bring your hands back to your thighs and soften.
  breathing: Breathe in as you grow tall, and out as your hands return.
  commonMistake: Sitting stiffly to attention. Keep your face and shoulders soft.
  safetyNote: Use the backrest if sitting upright tires you, and keep your eyes open.
  doseUnit: repetitions
  secondsPerRepetition: 10
  isPerSide: false
  doses: [{sets: 2, amount: 4}, {sets: 2, amount: 6}, {sets: 2, amount: 9}]
  easierId: null
  harderId: seated-sun-breath

- id: seated-sun-breath
  title: Seated sun breath
  introduction: One wide, slow circle of the arms for each breath.
  category: yoga
  symptoms: [anxiety, low_mood, stiff_shoulder, sleep_disorders]
  level: 1
  minutes: 2
  position: seated
  focus: shoulders, breath
  equipment: [chair]
  traits: [arm_above_90, chest_stretch]
  steps:
    - Sit tall with your arms by your sides.
    - Sweep your arms out and up, as high as is comfortable.
    - Bring your palms together.
    - Lower your hands down the middle, past your chest.
  breathing: Breathe in as your arms rise, and out as your hands come down.
  commonMistake: Stretching the breath to fit the arms. Let your breath set the pace.
  safetyNote: Make the circle lower on a stiff day, and pause if you feel light-headed.
  doseUnit: repetitions
  secondsPerRepetition: 10
  isPerSide: false
  doses: [{sets: 2, amount: 4}, {sets: 2, amount: 6}, {sets: 3, amount: 6}]
  easierId: seated-mountain
  harderId: half-sun-salutation

- id: half-sun-salutation
  title: Half sun salutation
  introduction: A flowing sequence that stretches you from heels to hands.
  category: yoga
  symptoms: [low_mood]
  level: 3
  minutes: 4
  position: standing
  focus: whole body
  equipment: [mat]
  traits: [arm_above_90, chest_stretch, spinal_flexion, deep_spinal_flexion, inversion, unsupported_balance, barefoot, core_load, leg_load]
  steps:
    - Stand tall and sweep your arms overhead.
    - Bend your knees and fold forwards, hands towards your shins.
    - Lift halfway with a long back, then fold again.
    - Rise slowly to standing and lower your arms.
  breathing: Breathe in each time you lift, and out each time you fold.
  commonMistake: Folding with locked knees. Keep them generously bent.
  safetyNote: Deep forward bends are not for fragile bones. Come up slowly, in case you feel dizzy.
  doseUnit: repetitions
  secondsPerRepetition: 12
  isPerSide: false
  doses: [{sets: 1, amount: 3}, {sets: 2, amount: 4}, {sets: 3, amount: 5}]
  easierId: seated-sun-breath
  harderId: null

- id: seated-cat-cow
  title: Seated cat and cow
  introduction: A gentle wave through your spine, in time with your breath.
  category: yoga
  symptoms: [sleep_disorders, joint_pain, anxiety, constipation]
  level: 1
  minutes: 2
  position: seated
  focus: back, chest
  equipment: [chair]
  traits: [spinal_flexion, spinal_extension, chest_stretch]
  steps:
    - Sit near the front of a chair with your hands on your thighs.
    - Lift your chest and let your back arch a little.
    - Then let your back round a little and your chin dip.
    - Move slowly between the two.
  breathing: Breathe in as your chest lifts, and out as you round.
  commonMistake: Throwing the head back. Let your neck follow your spine.
  safetyNote: With fragile bones, skip the rounding and just come back to upright.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 8}]
  easierId: null
  harderId: cat-cow

- id: cat-cow
  title: Cat and cow
  introduction: Moves every part of your back, on all fours.
  category: yoga
  symptoms: [joint_pain, sleep_disorders, constipation]
  level: 2
  minutes: 2
  position: floor
  focus: back, shoulders
  equipment: [mat]
  traits: [spinal_flexion, deep_spinal_flexion, spinal_extension, arm_weight_bearing, sustained_arm_weight_bearing, arm_above_90, chest_stretch, inversion]
  steps:
    - Kneel with your hands under your shoulders and your knees under your hips.
    - Let your tummy sink and look a little forwards.
    - Then press the floor away and round your back.
    - Flow slowly from one to the other.
  breathing: Breathe in as your back dips, and out as it rounds.
  commonMistake: Bending the elbows. Keep your arms long and move your spine.
  safetyNote: Pad your knees with a towel, and take the weight off your hands if an arm aches.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 1, amount: 5}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: seated-cat-cow
  harderId: downward-dog

- id: downward-dog
  title: Downward dog
  introduction: Lengthens the whole back of your body while your arms grow stronger.
  category: yoga
  symptoms: []
  level: 3
  minutes: 3
  position: floor
  focus: shoulders, back, legs
  equipment: [mat]
  traits: [arm_above_90, arm_load, arm_weight_bearing, sustained_arm_weight_bearing, chest_stretch, inversion, core_load, leg_load, spinal_flexion, deep_spinal_flexion, barefoot]
  steps:
    - Start on all fours with your fingers spread and your toes tucked under.
    - Lift your knees and send your hips up and back.
    - Stay there with your knees a little bent and your head between your arms.
    - Lower your knees to the mat.
  breathing: Take slow, even breaths through your nose.
  commonMistake: Rounding the back to get the heels down. Let them stay lifted.
  safetyNote: Your head is below your heart here. Leave it out with glaucoma, high blood pressure or arm swelling.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 10}, {sets: 2, amount: 20}, {sets: 3, amount: 30}]
  easierId: cat-cow
  harderId: null

- id: chair-warrior
  title: Wide-legged chair pose
  introduction: A broad, steady pose with the chair taking your weight.
  category: yoga
  symptoms: [low_mood, fatigue]
  level: 1
  minutes: 2
  position: seated
  focus: hips, shoulders
  equipment: [chair]
  traits: [chest_stretch]
  steps:
    - Sit near the front of a chair with your knees and feet wide apart.
    - Lift your arms out to the sides, below shoulder height.
    - Bend your elbows so that your fingers point up, and stay.
    - Lower your hands to your thighs.
  breathing: Breathe slowly and feel your ribs widen.
  commonMistake: Knees rolling inwards. Point them the same way as your toes.
  safetyNote: Rest your hands on your thighs as soon as your arms tire or your chest pulls.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 3, amount: 15}, {sets: 3, amount: 20}, {sets: 3, amount: 30}]
  easierId: null
  harderId: warrior-2

- id: warrior-2
  title: Wide standing reach
  introduction: A strong, open standing pose, known in yoga as Virabhadrasana II.
  category: yoga
  symptoms: [osteoporosis, low_mood]
  level: 2
  minutes: 2
  position: standing
  focus: legs, shoulders
  equipment: [mat]
  traits: [leg_load, unsupported_balance, barefoot, chest_stretch, arm_above_90, twist]
  steps:
    - Stand with your feet wide and turn one foot out.
    - Lift your arms out to shoulder height.
    - Bend the knee of the turned foot, look over that hand, and stay.
    - Straighten your leg and lower your arms.
  breathing: Breathe steadily and let your shoulders settle.
  commonMistake: Leaning towards the front hand. Keep your body above your hips.
  safetyNote: Use a mat that does not slip, and shorten your stance if your knee or hip hurts.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 1, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 40}]
  easierId: chair-warrior
  harderId: warrior-1

- id: warrior-1
  title: High lunge with raised arms
  introduction: Grounds your legs while your upper body lifts.
  category: yoga
  symptoms: [osteoporosis, low_mood, stiff_shoulder]
  level: 2
  minutes: 2
  position: standing
  focus: legs, hips, shoulders
  equipment: [mat]
  traits: [leg_load, unsupported_balance, barefoot, chest_stretch, arm_above_90, spinal_extension]
  steps:
    - Step one foot well back and set its heel down, toes turned out a little.
    - Bend your front knee, with your hips facing forwards.
    - Lift both arms overhead and stay.
    - Lower your arms and straighten your knee.
  breathing: Breathe in as your arms rise, then breathe evenly.
  commonMistake: Sinking into the lower back. Lift up out of your waist.
  safetyNote: Keep your hands on your hips if holding them up makes your arm throb or tingle.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 1, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 40}]
  easierId: warrior-2
  harderId: triangle

- id: triangle
  title: Triangle
  introduction: A long sideways stretch on strong, straight legs.
  category: yoga
  symptoms: []
  level: 3
  minutes: 3
  position: standing
  focus: legs, waist, chest
  equipment: [mat]
  traits: [leg_load, core_load, unsupported_balance, barefoot, chest_stretch, arm_above_90, spinal_flexion, deep_spinal_flexion, twist]
  steps:
    - Stand with your feet wide, one foot turned out and your arms out to the sides.
    - Tip sideways over the turned foot and rest that hand on your shin.
    - Point your other arm at the ceiling and stay.
    - Press through your feet to come up.
  breathing: Breathe out as you tip, then breathe into your upper ribs.
  commonMistake: Reaching so low that the chest turns down. Keep your hand higher.
  safetyNote: Look ahead rather than up if your neck is stiff or you feel unsteady.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 1, amount: 10}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: warrior-1
  harderId: null

- id: supported-tree
  title: Tree with a chair
  introduction: A calm balance with your toes down and a hand on the chair.
  category: yoga
  symptoms: [osteoporosis, polyneuropathy, anxiety]
  level: 1
  minutes: 2
  position: standing
  focus: balance, hips
  equipment: [chair]
  traits: [leg_load]
  steps:
    - Stand beside a chair with one hand on its back and the other on your hip.
    - Turn your outer knee out to the side.
    - Rest that heel against your other ankle, toes on the floor, and stay.
    - Put your foot flat again.
  breathing: Breathe slowly, with your eyes resting on one spot.
  commonMistake: Pushing the standing hip out. Grow tall above that foot.
  safetyNote: Keep your shoes on and your hand on the chair for the whole pose.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 2, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 40}]
  easierId: null
  harderId: tree

- id: tree
  title: Tree
  introduction: A balance that gathers your attention in one place.
  category: yoga
  symptoms: [osteoporosis, anxiety]
  level: 3
  minutes: 4
  position: standing
  focus: balance, hips, shoulders
  equipment: [mat]
  traits: [leg_load, unsupported_balance, barefoot, arm_above_90, chest_stretch]
  steps:
    - Stand tall and shift your weight on to one leg.
    - Put the sole of your other foot against your calf.
    - Bring your palms together, lift your arms overhead, and stay.
    - Lower your arms, then your foot.
  breathing: Let your breath stay smooth through the wobbles.
  commonMistake: Pressing the foot against the knee. Keep it on your calf.
  safetyNote: Stand close to a wall, and step down rather than hop to save your balance.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 1, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 40}]
  easierId: supported-tree
  harderId: null

- id: reclined-butterfly
  title: Resting butterfly
  introduction: A restful pose for the end of the day.
  category: yoga
  symptoms: [sleep_disorders, anxiety, fatigue]
  level: 1
  minutes: 2
  position: lying
  focus: hips, breath
  equipment: [cushion]
  traits: [leg_load]
  steps:
    - Lie on your back with your head on a cushion and your knees bent.
    - Rest your hands on your tummy.
    - Let your knees ease apart, soles together, and rest there.
    - Bring your knees slowly back up.
  breathing: Let each breath out be a little longer than the breath in.
  commonMistake: Trying to get the knees low. There is nothing to achieve here.
  safetyNote: Put pillows under your thighs if your hips or groin feel any strain.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 45}, {sets: 2, amount: 60}, {sets: 2, amount: 90}]
  easierId: null
  harderId: childs-pose

- id: childs-pose
  title: Child's pose
  introduction: A folded resting pose that stretches your back and armpits.
  category: yoga
  symptoms: [sleep_disorders, anxiety, stiff_shoulder]
  level: 2
  minutes: 2
  position: floor
  focus: back, hips, shoulders
  equipment: [mat]
  traits: [arm_above_90, chest_stretch, spinal_flexion, deep_spinal_flexion, inversion, prone, arm_weight_bearing, leg_load, core_load]
  steps:
    - Start on all fours, with your knees a little apart.
    - Sit your hips back towards your heels.
    - Let your arms lengthen and your forehead sink, and rest there.
    - Come slowly back to all fours.
  breathing: Breathe into the back of your ribs.
  commonMistake: Forcing the hips on to the heels. Stop where your knees are happy.
  safetyNote: Take your knees wider to keep pressure off your chest, and lift your head slowly afterwards.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 20}, {sets: 2, amount: 40}, {sets: 2, amount: 60}]
  easierId: reclined-butterfly
  harderId: null

- id: sphinx
  title: Sphinx
  introduction: A mild backbend to balance out hours of sitting.
  category: yoga
  symptoms: [osteoporosis]
  level: 2
  minutes: 2
  position: floor
  focus: back, chest
  equipment: [mat]
  traits: [prone, spinal_extension, chest_stretch, arm_weight_bearing, sustained_arm_weight_bearing]
  steps:
    - Lie on your front with your forearms on the mat beside your chest.
    - Press your forearms down and lift your head and chest.
    - Look at the floor just ahead, and stay.
    - Lower yourself slowly.
  breathing: Breathe slowly and feel your tummy move against the mat.
  commonMistake: Sinking between the shoulders. Keep your neck long.
  safetyNote: Lie on your front only once your chest has healed. With implants, ask your surgeon first.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 15}, {sets: 3, amount: 20}, {sets: 3, amount: 30}]
  easierId: standing-back-extension
  harderId: locust

- id: locust
  title: Locust
  introduction: Strengthens the muscles that keep your spine upright.
  category: yoga
  symptoms: [osteoporosis]
  level: 3
  minutes: 4
  position: floor
  focus: back, buttocks
  equipment: [mat]
  traits: [prone, spinal_extension, chest_stretch, core_load, chest_friction]
  steps:
    - Lie on your front with your arms by your sides.
    - Draw your shoulder blades together.
    - Lift your head, chest and hands a little way, looking down.
    - Pause, then lower slowly.
  breathing: Breathe in as you lift, and out as you lower.
  commonMistake: Jerking up high. A low, long lift does more.
  safetyNote: Put a folded towel under your hips, and stop if your ribs or lower back hurt.
  doseUnit: repetitions
  secondsPerRepetition: 7
  isPerSide: false
  doses: [{sets: 1, amount: 4}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: sphinx
  harderId: null
