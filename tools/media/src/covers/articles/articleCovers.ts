import { composeScene, type Scene } from './composeScene';

// A scene never shows a food or remedy that its article advises against.
const SCENES: Record<string, Scene> = {
  // Aftercare
  'bras-and-breast-forms': ['dawn', 'alcove', 'shirt', 'vase'],
  'changes-to-report-after-treatment': ['mist', 'window', 'clipboard', 'telephone'],
  'how-follow-up-works': ['morning', 'conservatory', 'calendar', 'stethoscope'],
  'side-effects-that-linger': ['golden', 'fog', 'tree', 'bench'],
  'when-treatment-ends': ['dawn', 'trail', 'balloon'],

  // Body
  'aching-joints-on-hormone-therapy': ['golden', 'window', 'armchair', 'exerciseMat'],
  'fertility-and-contraception': ['mist', 'alcove', 'speechBubbles', 'calendar'],
  'finding-your-way-through-brain-fog': ['frost', 'fog', 'signpost', 'lantern'],
  'hair-loss-and-regrowth': ['dawn', 'shelf', 'woollyHat', 'seedling'],
  'hot-flushes-and-night-sweats': ['frost', 'nightWindow', 'fan', 'water'],
  'living-with-lymphoedema': ['coast', 'conservatory', 'shirt', 'pumpBottle'],
  'looking-after-your-arm': ['morning', 'shelf', 'pumpBottle', 'dumbbell', 'seedling'],
  'looking-after-your-bones': ['coast', 'alcove', 'milk', 'dumbbell', 'trainer'],
  'sex-and-closeness': ['sunset', 'alcove', 'lamp', 'heart'],
  'sleeping-better': ['sunset', 'nightWindow', 'bed'],
  'tingling-hands-and-feet': ['mist', 'shelf', 'socks', 'pumpBottle'],
  'when-rest-is-not-enough': ['sunset', 'conservatory', 'armchair', 'lamp'],

  // Daily life
  'help-with-money': ['morning', 'alcove', 'coins', 'seedling'],
  'holidays-and-travel': ['coast', 'beach', 'suitcase', 'bag'],
  'talking-with-children': ['morning', 'window', 'toyBlocks', 'books'],
  'telling-people-and-asking-for-help': ['golden', 'tablecloth', 'speechBubbles', 'mug', 'cup'],
  'work-during-and-after-treatment': ['coast', 'window', 'laptop', 'mug'],
  'you-and-your-partner': ['sunset', 'meadow', 'songbirdPair'],

  // Diagnosis
  'breast-cancer-in-men': ['coast', 'mountains', 'tree', 'bench'],
  'hormone-receptors-and-her2': ['dawn', 'shelf', 'microscope', 'key'],
  'inherited-genes-and-testing': ['frost', 'conservatory', 'helix', 'magnifier'],
  'making-treatment-decisions': ['morning', 'trail', 'signpost'],
  'reading-your-pathology-report': ['coast', 'shelf', 'clipboard', 'magnifier'],
  'stage-and-grade': ['mist', 'alcove', 'microscope', 'books'],
  'the-first-days-after-diagnosis': ['dawn', 'window', 'teapot', 'mug'],
  'triple-negative-breast-cancer': ['sunset', 'shelf', 'clipboard', 'vase', 'microscope'],
  'understanding-dcis': ['golden', 'conservatory', 'magnifier', 'books'],

  // Feelings
  'easing-anxiety': ['mist', 'lake', 'waterLily'],
  'getting-to-know-your-body-again': ['golden', 'alcove', 'mirror', 'vase'],
  'when-low-mood-will-not-lift': ['coast', 'rainbow', 'seedling', 'umbrella'],
  'when-worry-keeps-you-awake': ['night', 'stars', 'lantern'],
  'when-you-fear-it-will-come-back': ['dawn', 'lake', 'lighthouse'],
  'while-you-wait-for-results': ['mist', 'conservatory', 'envelope', 'cup'],

  // Metastatic breast cancer
  'living-with-uncertainty': ['coast', 'lake', 'sailingBoat'],
  'planning-ahead': ['morning', 'tablecloth', 'books', 'vase'],
  'scans-and-changing-treatment': ['frost', 'alcove', 'calendar', 'speechBubbles'],
  'understanding-metastatic-breast-cancer': ['mist', 'meadow', 'tree', 'songbird'],
  'what-palliative-care-offers': ['golden', 'conservatory', 'teapot', 'vase', 'mug'],
  'when-cancer-is-in-the-bones': ['dawn', 'meadow', 'cottage', 'tree'],

  // Movement
  'movement-after-surgery': ['dawn', 'conservatory', 'chair', 'exerciseMat'],
  'movement-and-lymphoedema': ['coast', 'alcove', 'dumbbell', 'waterBottle'],
  'movement-during-chemotherapy': ['mist', 'trail', 'trainer'],
  'movement-during-hormone-therapy': ['golden', 'meadow', 'bicycle'],
  'movement-during-radiotherapy': ['dawn', 'meadow', 'kite'],
  'movement-during-targeted-therapy': ['coast', 'meadow', 'trainer', 'heart'],
  'movement-for-your-bones': ['sunset', 'shelf', 'dumbbell', 'exerciseMat'],
  'movement-when-to-stop': ['frost', 'window', 'chair', 'telephone', 'waterBottle'],
  'movement-why-and-how-much': ['morning', 'mountains', 'trainer', 'waterBottle'],
  'movement-with-bone-metastases': ['morning', 'window', 'clipboard', 'trainer'],
  'movement-with-fatigue': ['dawn', 'fog', 'bench', 'flower'],
  'movement-with-numb-feet': ['golden', 'alcove', 'chair', 'trainer', 'socks'],

  // Diets
  'diet-alcohol': ['coast', 'tablecloth', 'jug', 'water'],
  'diet-alkaline': ['coast', 'shelf', 'broccoli', 'water', 'carrot'],
  'diet-dairy': ['frost', 'tablecloth', 'milk', 'cheese', 'yoghurt'],
  'diet-detox-and-juice': ['morning', 'kitchen', 'soup', 'bread', 'water'],
  'diet-fasting': ['golden', 'kitchen', 'clock', 'soup'],
  'diet-keto': ['dawn', 'shelf', 'magnifier', 'broccoli', 'wheat'],
  'diet-mediterranean': ['morning', 'tablecloth', 'oil', 'tomato', 'aubergine'],
  'diet-soya': ['golden', 'shelf', 'tofu', 'soyaPods', 'milk'],
  'diet-sugar': ['dawn', 'tablecloth', 'pear', 'porridge'],
  'diet-vegan': ['morning', 'conservatory', 'leafyGreens', 'tofu', 'almonds'],
  'diet-vegetarian': ['mist', 'kitchen', 'casserole', 'carrot', 'broccoli'],

  // Eating with side effects
  'eating-after-being-sick': ['mist', 'window', 'water', 'crackers'],
  'eating-when-gaining-weight': ['morning', 'shelf', 'leafyGreens', 'trainer', 'carrot'],
  'eating-when-losing-weight': ['golden', 'tablecloth', 'smoothie', 'cheese', 'milk'],
  'eating-when-taste-changes': ['morning', 'window', 'seedling', 'soup', 'oil'],
  'eating-when-you-are-exhausted': ['dawn', 'kitchen', 'tin', 'soup', 'bread'],
  'eating-when-you-feel-sick': ['mist', 'tablecloth', 'crackers', 'water'],
  'eating-with-a-dry-mouth': ['coast', 'kitchen', 'jug', 'iceLolly'],
  'eating-with-a-sore-mouth': ['frost', 'shelf', 'iceLolly', 'yoghurt', 'smoothie'],
  'eating-with-anaemia': ['golden', 'kitchen', 'leafyGreens', 'beans', 'tin'],
  'eating-with-constipation': ['morning', 'tablecloth', 'porridge', 'pear', 'water'],
  'eating-with-diarrhoea': ['frost', 'kitchen', 'water', 'banana', 'crackers'],
  'eating-with-heartburn': ['sunset', 'alcove', 'porridge', 'clock'],
  'eating-with-high-blood-sugar': ['mist', 'shelf', 'water', 'broccoli', 'almonds'],
  'eating-with-hot-flushes': ['coast', 'conservatory', 'water', 'fan', 'books'],
  'eating-with-little-appetite': ['dawn', 'alcove', 'clock', 'crackers', 'smoothie'],
  'eating-with-thinning-bones': ['morning', 'kitchen', 'milk', 'broccoli', 'cheese'],

  // Supplements
  'supplement-acetyl-l-carnitine': ['frost', 'alcove', 'speechBubbles', 'socks'],
  'supplement-antioxidants': ['morning', 'tablecloth', 'carrot', 'tomato', 'broccoli'],
  'supplement-apricot-kernels': ['mist', 'shelf', 'books', 'magnifier'],
  'supplement-biotin': ['sunset', 'conservatory', 'flask', 'clipboard'],
  'supplement-calcium': ['coast', 'alcove', 'milk', 'clock', 'cheese'],
  'supplement-green-tea-extract': ['morning', 'kitchen', 'teapot', 'cup'],
  'supplement-iron-and-b12': ['golden', 'shelf', 'clipboard', 'supplementJar', 'leafyGreens'],
  'supplement-menopause-herbs': ['dawn', 'conservatory', 'fan', 'speechBubbles'],
  'supplement-multivitamins': ['coast', 'kitchen', 'supplementJar', 'pear', 'carrot'],
  'supplement-probiotics': ['frost', 'shelf', 'magnifier', 'supplementJar'],
  'supplement-st-johns-wort': ['sunset', 'shelf', 'telephone', 'speechBubbles'],
  'supplement-turmeric': ['dawn', 'tablecloth', 'casserole', 'seedling'],
  'supplement-vitamin-d': ['morning', 'meadow', 'supplementJar', 'flower'],
  'supplements-ask-first': ['mist', 'conservatory', 'speechBubbles', 'supplementJar', 'dropperBottle'],

  // Eating during treatment
  'eating-after-surgery': ['coast', 'window', 'soup', 'mug', 'bread'],
  'eating-after-treatment': ['golden', 'conservatory', 'bag', 'leafyGreens', 'pear'],
  'eating-during-chemotherapy': ['frost', 'tablecloth', 'casserole', 'calendar'],
  'eating-during-hormone-therapy': ['mist', 'alcove', 'leafyGreens', 'yoghurt', 'milk'],
  'eating-during-radiotherapy': ['golden', 'window', 'bread', 'soup', 'waterBottle'],
  'eating-during-targeted-therapy': ['dawn', 'kitchen', 'clipboard', 'porridge', 'water'],
  'food-safety-at-home': ['coast', 'kitchen', 'casserole', 'thermometer', 'pumpBottle'],
  'grapefruit-and-your-medicines': ['golden', 'alcove', 'magnifier', 'blisterPack', 'water'],
  'safer-swaps-and-eating-out': ['sunset', 'tablecloth', 'casserole', 'vase', 'water'],

  // Therapies
  'bone-strengthening-treatment': ['dawn', 'conservatory', 'calendar', 'toothbrush'],
  immunotherapy: ['morning', 'conservatory', 'wateringCan', 'seedling'],
  'infection-during-chemotherapy': ['dawn', 'nightWindow', 'thermometer', 'telephone'],
  'living-with-hormone-therapy': ['golden', 'window', 'seedling', 'blisterPack', 'mug'],
  'lumpectomy-or-mastectomy': ['golden', 'alcove', 'signpost', 'speechBubbles'],
  'reconstruction-or-staying-flat': ['sunset', 'conservatory', 'shirt', 'mirror'],
  'targeted-tablets-cdk-inhibitors': ['coast', 'shelf', 'calendar', 'blisterPack', 'water'],
  'the-first-weeks-after-surgery': ['morning', 'window', 'armchair', 'vase'],
  'thinking-about-a-clinical-trial': ['dawn', 'alcove', 'flask', 'speechBubbles', 'clipboard'],
  'treatment-that-targets-her2': ['coast', 'conservatory', 'stethoscope', 'heart'],
  'your-first-chemotherapy-day': ['mist', 'window', 'bag', 'books', 'waterBottle'],
  'your-skin-during-radiotherapy': ['frost', 'alcove', 'pumpBottle', 'shirt'],
};

export const ARTICLE_COVERS = Object.fromEntries(
  Object.entries(SCENES).map(([id, scene]) => [id, composeScene(scene)]),
);
