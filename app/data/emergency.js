// Model-written. Each phrase asks a bystander to call, because a data-only SIM may not place calls.

export const EMERGENCY_NUMBERS = [
  { key: 'ambulance', number: '120' },
  { key: 'police', number: '110' },
  { key: 'fire', number: '119' },
];

export const EMERGENCY_PHRASES = {
  allergy: {
    zh: '有人严重过敏，可能是过敏性休克！请立刻打120，说清这里的地址，并说需要肾上腺素。',
    pinyin:
      'yǒu rén yánzhòng guòmǐn, kěnéng shì guòmǐnxìng xiūkè! qǐng lìkè dǎ yāo èr líng, shuōqīng zhèlǐ de dìzhǐ, bìng shuō xūyào shènshàngxiànsù',
    en: 'Someone is having a severe allergic reaction, possibly anaphylaxis. Call 120 now, give this address, and say that adrenaline is needed.',
  },
  medical: {
    zh: '需要救护车！请立刻帮我打120，说清这里的地址。',
    pinyin: 'xūyào jiùhùchē! qǐng lìkè bāng wǒ dǎ yāo èr líng, shuōqīng zhèlǐ de dìzhǐ',
    en: 'We need an ambulance. Call 120 for me now and give this address.',
  },
  police: {
    zh: '我需要警察！请立刻帮我打110，说清这里的地址。',
    pinyin: 'wǒ xūyào jǐngchá! qǐng lìkè bāng wǒ dǎ yāo yāo líng, shuōqīng zhèlǐ de dìzhǐ',
    en: 'I need the police. Call 110 for me now and give this address.',
  },
  fire: {
    zh: '着火了！请立刻打119，说清这里的地址。',
    pinyin: 'zháohuǒ le! qǐng lìkè dǎ yāo yāo jiǔ, shuōqīng zhèlǐ de dìzhǐ',
    en: 'Fire! Call 119 now and give this address.',
  },
};
