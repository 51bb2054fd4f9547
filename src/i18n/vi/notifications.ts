import type en from '../en/notifications';

export default {
  channels: {
    alerts: 'Tua và giờ nghỉ',
    connection: 'Thứ tự tua của bạn trong ca',
  },
  turnAssigned: 'Tới tua bạn rồi',
  turnCancelled: 'Tua của bạn đã bị hủy',
  nextBody: 'Bạn đang đứng đầu thứ tự tua.',
  breakStarted: {
    auto: 'Tới giờ nghỉ rồi',
    manual: 'Quản lý đã cho bạn nghỉ',
    body: 'Bạn được nghỉ {{duration}}.',
  },
  breakEnded: {
    title: 'Hết giờ nghỉ rồi',
    body: 'Bạn đã trở lại thứ tự tua.',
  },
  connection: {
    working: 'Đang có khách',
    onBreak: 'Nghỉ tới {{time}}',
    clockedIn: 'Đang trong ca tại {{shopName}}',
    reconnecting: 'Máy này chưa nhận được báo tua cho tới khi có mạng lại.',
  },
  lockedPhone: {
    ios: 'iPhone đang khóa chỉ nhận được nhắc giờ nghỉ, không nhận tua mới. Hãy để Turnbloom trên màn hình khi chờ tua.',
    android:
      'Khi bật thông báo, máy vẫn nhận tua dù đang khóa. Vuốt tắt Turnbloom hoặc bật tiết kiệm pin có thể làm mất báo tua.',
  },
  prompt: {
    title: 'Đừng lỡ tua nào',
    turn: 'Khi tới tua bạn',
    next: 'Khi sắp tới tua bạn',
    break: 'Khi bắt đầu và hết giờ nghỉ',
    message: 'Bạn đã vào ca. Nhận thông báo có âm thanh:',
  },
  turnOn: 'Bật thông báo',
} satisfies typeof en;
