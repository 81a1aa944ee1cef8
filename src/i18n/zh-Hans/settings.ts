import type { Catalogue } from "../catalogue";

export const settings: Catalogue["settings"] = {
  editName: "编辑名字",
  thisPhone: "本机",
  fingerprint: "设备指纹",
  address: { label: "地址", none: "未连接 Wi-Fi" },
  myCode: "显示我的二维码",
  myPet: "我的宠物",
  discovery: {
    label: "设备发现",
    on: "你和附近的设备可以互相看到。",
    off: "你已隐藏。其他人仍可通过 IP 连接。",
  },
  appearance: {
    title: "外观",
    system: "跟随系统",
    light: "浅色",
    dark: "深色",
  },
  privacy: "隐私与存储",
  receivedFiles: "收到的文件",
  blocked: {
    title: "已屏蔽的设备",
    unblock: "取消屏蔽",
    unblockDevice: "取消屏蔽 {{name}}",
    unblocked: "{{name}} 可以再次请求连接了。",
    emptyTitle: "没有已屏蔽的设备",
    emptyMessage: "被屏蔽的设备无法请求连接，也不会得知原因。",
  },
  clearHistory: {
    label: "清空所有聊天记录",
    title: "清空所有聊天记录？",
    message: "聊天中的所有消息、照片、视频和语音消息都将从本机删除。对方的记录不受影响。此操作无法撤销。",
    confirm: "清空记录",
    done: "聊天记录已清空。",
  },
  permissions: {
    title: "权限",
    granted: "已允许",
    denied: "已关闭",
    undetermined: "未询问",
  },
  version: "Lanyard {{version}}",
  tagline: "一切只留在你们的手机和 Wi-Fi 中。",
  startup: {
    keyStoreUnreadable: {
      title: "无法读取密钥",
      message: "手机的安全存储没有响应。请解锁或重启手机后重试。没有删除任何内容。",
    },
    databaseUnreadable: { title: "无法打开数据", message: "请确认手机有可用空间后重试。没有删除任何内容。" },
    keysMissing: {
      title: "密钥已丢失",
      message: "Lanyard 的数据还在，但用于解锁的密钥不见了。恢复手机后可能出现这种情况。没有删除任何内容。",
    },
    databaseTooNew: {
      title: "需要更新",
      message: "你的数据由较新版本的 Lanyard 保存。请更新应用后打开。没有更改任何内容。",
    },
    stillFailing: "仍然无法打开。",
    erase: {
      label: "重新开始",
      title: "抹掉 Lanyard 的数据？",
      message: "你的聊天、收到的文件、已保存的设备和设备指纹都将从本机删除。此操作无法撤销。",
      confirm: "抹掉并重新开始",
    },
  },
};
