import type { Catalogue } from "../catalogue";

export const settings: Catalogue["settings"] = {
  editName: "編輯名稱",
  thisPhone: "這支手機",
  fingerprint: "裝置指紋",
  address: { label: "位址", none: "未連上 Wi-Fi" },
  myCode: "顯示我的 QR 碼",
  myPet: "我的寵物",
  discovery: {
    label: "裝置探索",
    on: "你和附近的裝置可以看到彼此。",
    off: "你已隱藏。其他人仍可透過 IP 連線。",
  },
  appearance: {
    title: "外觀",
    system: "跟隨系統",
    light: "淺色",
    dark: "深色",
  },
  privacy: "隱私權與儲存空間",
  receivedFiles: "收到的檔案",
  blocked: {
    title: "已封鎖的裝置",
    unblock: "解除封鎖",
    unblockDevice: "解除封鎖 {{name}}",
    unblocked: "{{name}} 可以再次要求連線了。",
    emptyTitle: "沒有已封鎖的裝置",
    emptyMessage: "遭封鎖的裝置無法要求連線，也不會得知原因。",
  },
  clearHistory: {
    label: "清除所有聊天記錄",
    title: "要清除所有聊天記錄嗎？",
    message:
      "聊天中的所有訊息、照片、影片和語音訊息都會從這支手機刪除。對方的記錄不受影響。這個動作無法復原。",
    confirm: "清除記錄",
    done: "已清除聊天記錄。",
  },
  permissions: {
    title: "權限",
    granted: "已允許",
    denied: "已關閉",
    undetermined: "尚未詢問",
  },
  version: "Lanyard {{version}}",
  tagline: "一切只留在你們的手機和 Wi-Fi 中。",
  startup: {
    keyStoreUnreadable: {
      title: "無法讀取金鑰",
      message: "手機的安全儲存區沒有回應。請解鎖或重新啟動手機後再試一次。沒有刪除任何內容。",
    },
    databaseUnreadable: {
      title: "無法開啟資料",
      message: "請確認手機有可用空間後再試一次。沒有刪除任何內容。",
    },
    keysMissing: {
      title: "找不到金鑰",
      message: "Lanyard 的資料還在，但用來解鎖的金鑰不見了。回復手機後可能發生這種情況。沒有刪除任何內容。",
    },
    databaseTooNew: {
      title: "需要更新",
      message: "你的資料是由較新版本的 Lanyard 儲存。請更新 App 後再開啟。沒有變更任何內容。",
    },
    stillFailing: "仍然無法開啟。",
    erase: {
      label: "重新開始",
      title: "要清除 Lanyard 的資料嗎？",
      message: "你的聊天、收到的檔案、已儲存的裝置和裝置指紋都會從這支手機刪除。這個動作無法復原。",
      confirm: "清除並重新開始",
    },
  },
};
