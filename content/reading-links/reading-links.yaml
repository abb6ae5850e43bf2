- id: stages-and-grades
  title: Making sense of stages and grades
  publisher: Cancer Research UK
  summary: The letters and numbers that doctors use, and what early and locally advanced mean.
  topic: diagnosis
  url: https://www.cancerresearchuk.org/about-cancer/breast-cancer/stages-grades/about

- id: dcis
  title: More about DCIS
  publisher: Macmillan Cancer Support
  summary: How the earliest form of breast cancer is found, and why it is usually treated.
  topic: diagnosis
  url: https://www.macmillan.org.uk/cancer-information-and-support/breast-cancer/ductal-carcinoma-in-situ-dcis

- id: lobular-breast-cancer
  title: If your cancer is lobular
  publisher: Breast Cancer Now
  summary: A type that often shows as a thickening and can be harder to see on a mammogram.
  topic: diagnosis
  url: https://breastcancernow.org/about-breast-cancer/diagnosis/types-of-breast-cancer/invasive-lobular-breast-cancer/

- id: triple-negative
  title: A closer look at triple negative breast cancer
  publisher: Cancer Research UK
  summary: What the three negative results mean, who is affected and the link with inherited genes.
  topic: diagnosis
  url: https://www.cancerresearchuk.org/about-cancer/breast-cancer/types/triple-negative-breast-cancer

- id: genetic-testing
  title: Deciding about a genetic test
  publisher: Centers for Disease Control and Prevention
  summary: Who may be offered testing and how a genetic counsellor helps. Written for the United States.
  topic: diagnosis
  url: https://cdc.gov/breast-ovarian-cancer-hereditary/testing/index.html

- id: men-with-breast-cancer
  title: For men with breast cancer
  publisher: Breast Cancer Network Australia
  summary: Treatment and feelings, from an Australian charity that supports men as well as women.
  topic: diagnosis
  url: https://bcna.org.au/understanding-breast-cancer/breast-cancer-in-men

- id: chemotherapy
  title: When and why chemotherapy is used
  publisher: Breast Cancer Now
  summary: How it works before surgery, after surgery and for cancer that has spread.
  topic: therapies
  url: https://breastcancernow.org/about-breast-cancer/treatment/chemotherapy

- id: low-white-blood-cells
  title: When your white blood cells are low
  publisher: Centers for Disease Control and Prevention
  summary: Why chemotherapy makes infection more likely. Follow your own team's temperature limits.
  topic: therapies
  url: https://www.cdc.gov/cancer/preventinfections/neutropenia.htm

- id: radiotherapy-planning
  title: Your radiotherapy planning visit
  publisher: Cancer Research UK
  summary: The scan, the position you lie in and how long to allow.
  topic: therapies
  url: https://www.cancerresearchuk.org/about-cancer/breast-cancer/treatment/radiotherapy/planning-radiotherapy

- id: lymph-node-surgery
  title: Operations on the lymph nodes
  publisher: Macmillan Cancer Support
  summary: What a sentinel node biopsy involves, and what may follow the result.
  topic: therapies
  url: https://www.macmillan.org.uk/cancer-information-and-support/treatments-and-drugs/surgery-to-the-lymph-nodes-for-breast-cancer

- id: choosing-surgery
  title: Weighing up two operations
  publisher: Canadian Cancer Society
  summary: The advantages and drawbacks of keeping the breast or having a mastectomy.
  topic: therapies
  url: https://cancer.ca/en/cancer-information/cancer-types/breast/treatment/surgery/choosing-the-breast-surgery-that-is-right-for-you

- id: hormone-therapy
  title: A guide to hormone therapy
  publisher: Breast Cancer Network Australia
  summary: Who it is for and how long it lasts, in early and metastatic breast cancer.
  topic: therapies
  url: https://bcna.org.au/resource-hub/treatments/hormone-blocking-therapy

- id: complementary-therapies
  title: Using complementary therapies safely
  publisher: National Center for Complementary and Integrative Health
  summary: What yoga, acupuncture and similar approaches can and cannot do, and why herbs need care.
  topic: therapies
  url: https://nccih.nih.gov/health/cancer

- id: follow-up
  title: Follow-up at one NHS hospital
  publisher: Guy's and St Thomas' NHS Foundation Trust
  summary: An example of how mammograms, hormone therapy reviews and contact with the team are arranged.
  topic: aftercare
  url: https://guysandstthomas.nhs.uk/health-information/breast-cancer-follow-treatment

- id: late-effects
  title: When side effects outlast treatment
  publisher: Macmillan Cancer Support
  summary: Long-term and late effects, and how to talk to your doctor about them.
  topic: aftercare
  url: https://macmillan.org.uk/cancer-information-and-support/impacts-of-cancer/late-effects-of-breast-cancer-treatment

- id: life-after-treatment
  title: Finding your feet after treatment
  publisher: National Cancer Institute
  summary: Mixed feelings, changed routines and giving yourself time to adjust.
  topic: aftercare
  url: https://www.cancer.gov/about-cancer/coping/survivorship/new-normal

- id: breast-forms
  title: Being fitted for a breast form
  publisher: Cancer Research UK
  summary: Temporary and silicone forms, with photographs.
  topic: aftercare
  url: https://www.cancerresearchuk.org/about-cancer/breast-cancer/treatment/surgery/after-surgery/false-breast-shape

- id: lymphoedema-risk
  title: Protecting your arm from lymphoedema
  publisher: Macmillan Cancer Support
  summary: Skin care, staying active and spotting an infection early.
  topic: body
  url: https://www.macmillan.org.uk/cancer-information-and-support/impacts-of-cancer/lymphoedema/reducing-your-risk-of-lymphoedema

- id: sleep-problems
  title: Why cancer can disturb your sleep
  publisher: Cancer Research UK
  summary: Symptoms, medicines and worries that keep people awake.
  topic: body
  url: https://www.cancerresearchuk.org/about-cancer/coping/physically/difficulty-sleeping

- id: hot-flushes
  title: Keeping cool through flushes and sweats
  publisher: Macmillan Cancer Support
  summary: Common triggers and practical tips, for women and men.
  topic: body
  url: https://www.macmillan.org.uk/cancer-information-and-support/impacts-of-cancer/hot-flushes-and-sweating

- id: fertility
  title: If you may want children later
  publisher: Breast Cancer Now
  summary: When to see a fertility specialist, with questions to take along.
  topic: body
  url: https://breastcancernow.org/about-breast-cancer/primary-breast-cancer/breast-cancer-in-younger-women/fertility-and-breast-cancer-treatment/

- id: hair-loss
  title: Losing your hair, and growing it back
  publisher: Irish Cancer Society
  summary: The usual timing, scalp cooling and what new hair can be like.
  topic: body
  url: https://www.cancer.ie/side-effects-and-symptoms/hair-loss-alopecia

- id: anxiety
  title: Help with anxious days
  publisher: Macmillan Cancer Support
  summary: How anxiety shows in mind and body, and things you can try.
  topic: feelings
  url: https://www.macmillan.org.uk/cancer-information-and-support/impacts-of-cancer/anxiety

- id: depression
  title: Is it sadness or depression?
  publisher: Macmillan Cancer Support
  summary: Signs to look for, and when to talk to a doctor or nurse.
  topic: feelings
  url: https://www.macmillan.org.uk/cancer-information-and-support/impacts-of-cancer/depression

- id: fear-of-recurrence
  title: The worry that cancer will return
  publisher: Cancer Council NSW
  summary: Why the fear comes and goes, and the moments that often stir it.
  topic: feelings
  url: https://www.cancercouncil.com.au/cancer-information/living-well/after-cancer-treatment/fear-of-the-cancer-returning/

- id: telling-people
  title: Sharing your news
  publisher: Maggie's
  summary: Deciding when and how to tell family, friends and people at work.
  topic: daily_life
  url: https://www.maggies.org/cancer-support/managing-socially/talking-people/

- id: talking-to-children
  title: Explaining cancer to a child
  publisher: Cancer Research UK
  summary: Why openness helps, and how to prepare for the conversation.
  topic: daily_life
  url: https://www.cancerresearchuk.org/about-cancer/coping/mental-health-cancer/talking-children

- id: returning-to-work
  title: Getting ready to go back to work
  publisher: Macmillan Cancer Support
  summary: Making a plan with your employer and managing side effects on the job.
  topic: daily_life
  url: https://www.macmillan.org.uk/cancer-information-and-support/impacts-of-cancer/work-and-cancer/returning-to-work

- id: travel-checklist
  title: Before you go abroad
  publisher: Macmillan Cancer Support
  summary: A checklist covering doctors' letters, insurance and medicines.
  topic: daily_life
  url: https://www.macmillan.org.uk/cancer-information-and-support/impacts-of-cancer/travel/planning-for-your-trip-checklist

- id: metastatic-treatment
  title: Treatments when breast cancer has spread
  publisher: Cancer Research UK
  summary: The main options, and how you and your team choose between them.
  topic: metastatic
  url: https://www.cancerresearchuk.org/about-cancer/breast-cancer/secondary/treatment-options

- id: coping-with-metastatic-cancer
  title: Support after a metastatic diagnosis
  publisher: Cancer Research UK
  summary: Feelings you may have, and talking with the people close to you.
  topic: metastatic
  url: https://www.cancerresearchuk.org/about-cancer/breast-cancer/secondary/living-with/coping

- id: metastatic-monitoring
  title: How ongoing treatment is checked
  publisher: Breast Cancer Network Australia
  summary: Scans, blood tests and the limits of tumour markers.
  topic: metastatic
  url: https://bcna.org.au/resource-hub/treatments/metastatic-breast-cancer-treatment/monitoring-metastatic-breast-cancer
