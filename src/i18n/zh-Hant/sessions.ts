import type { Catalogue } from "../catalogue";

export const sessions: Catalogue["sessions"] = {
  block: "封鎖",
  blocked: "已封鎖裝置。你可以在「設定」中解除封鎖。",
  connected: "已與 {{name}} 連線",
  expiresIn: "{{time}} 後失效",
  fingerprint: "裝置指紋",
  trust: {
    new: "新裝置",
    firstTime: "首次連線",
    trusted: "已信任",
    changed: "指紋已變更",
  },
  noNetwork: { title: "未連上 Wi-Fi", message: "請連上 Wi-Fi 或開啟熱點，不需要網際網路。" },
  request: {
    position: "{{position}}/{{total}}",
    wantsToConnect: "想與你連線",
    compare: "請確認對方的畫面顯示相同的裝置指紋。",
    knownNameTitle: "名稱相同，裝置不同",
    knownNameMessage: "你曾與另一部同名的裝置連線，但這不是那一部。",
    declined: "你已拒絕 {{name}}。",
    trustAndSave: "信任並儲存",
  },
  changed: {
    message:
      "這部裝置自稱是 {{name}}，但它的指紋與你儲存的不同，可能有人冒充。只有在新指紋與對方「設定」中的一致時才連線。",
    savedFingerprint: "已儲存的指紋",
    newFingerprint: "新指紋",
    connectAnyway: "仍要連線",
    notNow: "稍後再說",
  },
  waiting: {
    dialing: "連線中…",
    dialingMessage: "正在這個網路上尋找 {{name}}。",
    redialing: "還沒有回應",
    redialingMessage: "請在 {{name}} 上開啟 Lanyard。停留在這個畫面時會持續嘗試。",
    awaitingApproval: "等待對方同意…",
    awaitingApprovalMessage: "需要 {{name}} 接受要求。對方的畫面會顯示你的裝置指紋。",
    ownFingerprint: "你的裝置指紋",
    remoteFingerprint: "對方的裝置指紋",
    showHelp: "還是沒有回應嗎？",
  },
  failure: {
    tryAgain: "再試一次",
    showConnections: "查看連線",
    showBlockedDevices: "查看已封鎖的裝置",
    declined: { title: "已拒絕", message: "{{name}} 拒絕了你的要求。如果是按錯了，請等 30 秒後再試一次。" },
    approvalTimeout: {
      title: "要求已逾時",
      message: "{{name}} 沒有在 30 秒內回應。請對方開啟 Lanyard 後再試一次。",
    },
    busy: { title: "裝置忙碌中", message: "{{name}} 已有 5 個連線。請對方中斷其中一個後再試一次。" },
    connectionLimit: { title: "最多 5 個連線", message: "請先中斷一部裝置的連線，再與 {{name}} 連線。" },
    localUpdateRequired: {
      title: "需要更新",
      message: "{{name}} 的 Lanyard 版本較新。請更新這支手機的 Lanyard 後重新連線。",
    },
    remoteUpdateRequired: {
      title: "需要更新",
      message: "{{name}} 的 Lanyard 版本較舊。請對方更新後重新連線。",
    },
    noNetwork: {
      title: "未連上 Wi-Fi",
      message: "請與 {{name}} 連上同一個 Wi-Fi 或分享熱點，然後再試一次。",
    },
    nonLocalAddress: {
      title: "不在這個網路上",
      message: "{{name}} 不在你的區域網路內。請連上同一個 Wi-Fi 後再試一次。",
    },
    ownAddress: { title: "這是你自己的手機", message: "請使用對方裝置「附近」分頁最上方的位址。" },
    refused: {
      title: "對方沒有開啟 Lanyard",
      message: "請在 {{name}} 上開啟 Lanyard，並核對「附近」分頁最上方的位址。",
    },
    timeout: { title: "沒有回應", message: "{{name}} 沒有回應。請檢查位址，並確認對方已開啟 Lanyard。" },
    wrongDevice: {
      title: "回應的是另一部裝置",
      message: "它的指紋與你選擇的裝置不符，因此沒有連線。請在「附近」重新選擇，或掃描對方的 QR 碼。",
    },
    blocked: { title: "你已封鎖這部裝置", message: "請先解除封鎖，再重新連線。" },
    handshakeFailed: {
      title: "無法建立安全連線",
      message: "{{name}} 關閉了連線或未通過驗證。請確認對方已開啟 Lanyard。",
    },
    connectionLost: {
      title: "連線已中斷",
      message: "{{name}} 在回應前就離線了。請確認對方已開啟 Lanyard 後再試一次。",
    },
    storageFailed: { title: "無法儲存這部裝置", message: "手機的儲存空間可能不足。請釋出空間後再試一次。" },
  },
  versionMismatch: {
    localUpdateRequired: "需要更新。請更新這支手機的 Lanyard，{{address}} 才能連線。",
    remoteUpdateRequired: "需要更新。位於 {{address}} 的裝置必須更新 Lanyard 才能連線。",
  },
  help: {
    sameNetwork: {
      title: "使用同一個 Wi-Fi",
      message: "兩部裝置必須在同一個網路上，並開啟 Lanyard。不需要網際網路。",
    },
    vpn: { title: "暫停 VPN", message: "有些 VPN 會隱藏區域網路。請暫停 VPN，或允許區域網路流量。" },
    isolation: { title: "避免使用訪客網路", message: "飯店、咖啡廳和訪客網路常會將裝置彼此隔離。" },
    hotspot: {
      title: "或是使用熱點",
      message: "在一支手機上開啟熱點，再用另一支加入。Lanyard 不會使用行動數據。",
    },
  },
};
