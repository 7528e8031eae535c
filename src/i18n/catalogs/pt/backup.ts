import type * as english from '../en/backup';

export const backup: typeof english.backup = {
  title: 'Backup e restauração',
  settingsTitle: 'Seus dados',
  lastBackup: 'Último backup',
  lastBackupAt: 'Último backup: {{time}}',
  noBackup: 'Nenhum backup ainda',
  explanation: 'Um backup é um único arquivo com todas as suas árvores, animais e fotos.',
  kinds: {
    manual: 'Backup',
    beforeRestore: 'Antes de restaurar',
    rawFiles: 'Dados ilegíveis',
  },
  megabytes: '{{size, number}} MB',
  gigabytes: '{{size, number}} GB',
  tables: {
    trees: 'Árvores',
    animals: 'Animais',
    photos: 'Fotos',
    breeding_plans: 'Planos',
    litters: 'Ninhadas',
  },
  missingPhotos_one:
    '{{count, number}} foto não estava no celular, por isso não está neste backup. Todos os registros estão completos.',
  missingPhotos_other:
    '{{count, number}} fotos não estavam no celular, por isso não estão neste backup. Todos os registros estão completos.',
  keepAppOpen: 'Mantenha o app aberto até terminar.',
  create: {
    action: 'Criar backup',
    progress: 'Criando seu backup',
    doneTitle: 'Seu backup está pronto',
    doneMessage:
      'Agora salve uma cópia em outro lugar, como a nuvem ou um computador. Um backup neste celular se perde junto com ele.',
    failureTitle: 'O backup não foi criado',
  },
  share: 'Salvar ou enviar cópia',
  local: {
    title: 'Backups neste celular',
    footnote: 'Eles se perdem com o celular ou se você desinstalar o app. Guarde também uma cópia em outro lugar.',
    rawFiles:
      'Estes arquivos não podiam ser lidos quando uma restauração os substituiu. O app não consegue restaurá-los, mas um especialista talvez recupere registros deles.',
  },
  deletion: {
    action: 'Excluir backup',
    title: 'Excluir este backup?',
    message: 'Seus registros e as cópias salvas em outro lugar são mantidos.',
  },
  verify: {
    action: 'Verificar backup',
    progress: 'Verificando o backup',
    progressMessage: 'Todos os registros e fotos estão sendo lidos. Nada é alterado.',
    intactTitle: 'Este backup está íntegro',
    intactMessage: 'Todos os registros e fotos estão exatamente como foram salvos.',
  },
  restore: {
    title: 'Restaurar',
    fromFile: 'Restaurar de um arquivo',
    fromBackup: 'Restaurar um backup',
    action: 'Restaurar este backup',
    chooseTitle: 'Recupere seus registros',
    chooseMessage: 'Escolha um backup deste app. Você verá o conteúdo antes de substituir qualquer coisa.',
    chooseFile: 'Escolher arquivo de backup',
    chooseAgain: 'Escolher de novo',
    reviewTitle: 'Pronto para restaurar',
    reviewMessage: 'O backup de {{time}} passou em todas as verificações.',
    now: 'Agora',
    after: 'Depois',
    currentData: {
      readable:
        'Isso substitui todos os registros e fotos do app. Primeiro eles são salvos neste celular no backup “Antes de restaurar”, para você poder voltar.',
      unreadable:
        'Isso substitui os registros que não puderam ser abertos. Primeiro, uma cópia deles é salva com os backups deste celular.',
    },
    replace: 'Substituir meus registros',
    progress: 'Restaurando seus registros',
    doneTitle: 'Backup restaurado',
    failureTitle: 'Nada foi restaurado',
    comparison: '{{label}}: {{currentCount, number}} agora, {{restoredCount, number}} depois de restaurar',
  },
  cloud: {
    title: 'Backup na nuvem',
    switch: {
      allFiles: 'Incluir no Backup do iCloud',
      databaseOnly: 'Incluir no backup do Google',
      unavailable: 'Incluir no backup na nuvem',
    },
    coverage: {
      allFiles:
        'Inclui seus registros, fotos e os backups deste celular, se o Backup do iCloud estiver ativado e tiver espaço.',
      databaseOnly:
        'Inclui seus registros, mas não as fotos, se o backup do celular estiver ativado. O Android os ignora acima de 25 MB. Para proteger as fotos, crie um backup.',
      unavailable: 'Esta versão do app não pode alterar o backup na nuvem do celular.',
    },
    withoutPhotos: 'Só registros, sem fotos',
  },
  reminder: {
    firstTitle: 'Proteja seus registros',
    firstMessage: 'Eles só existem neste celular e não irão para um novo.',
    outdatedTitle: 'Hora de um novo backup',
    outdatedMessage: 'Seus registros mudaram desde o último backup, em {{date, date}}.',
    dismiss: 'Lembrar mais tarde',
  },
  failureTitles: {
    backupDamaged: 'Backup danificado',
    notABackup: 'Não é um backup',
    backupTooNew: 'Feito por uma versão mais nova',
    backupTooLarge: 'Backup grande demais',
    notEnoughSpace: 'Espaço insuficiente',
  },
};

export const backupFailures: typeof english.backupFailures = {
  backupDamaged: 'Este arquivo está incompleto ou foi alterado. Tente outra cópia. Seus registros não foram alterados.',
  notABackup:
    'Escolha um arquivo zip criado por este app. O nome costuma começar com “pedigree-backup”. Seus registros não foram alterados.',
  backupTooNew: 'Atualize o app para restaurar este backup. Seus registros não foram alterados.',
  backupTooLarge:
    'Um backup comporta 500 MB de registros e 250.000 arquivos de até 50 MB cada. Seus registros não foram alterados.',
  notEnoughSpace:
    'Libere pelo menos {{missingMegabyteCount, number}} MB neste celular e tente de novo. Seus registros não foram alterados.',
  recordsUnreadable:
    'Não foi possível ler alguns registros. Feche e reabra o app e tente de novo. Guarde seus backups anteriores.',
};
