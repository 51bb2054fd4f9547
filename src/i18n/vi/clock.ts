import type en from '../en/clock';

export default {
  location: {
    denied: {
      title: 'Cần quyền vị trí',
      message:
        'Hãy cho phép Turnbloom dùng vị trí trong Cài đặt. Vị trí chỉ được đọc một lần khi bạn bấm, không bị theo dõi.',
    },
    servicesOff: {
      title: 'Định vị đang tắt',
      message: 'Hãy bật dịch vụ định vị của điện thoại rồi thử lại.',
    },
    approximate: {
      title: 'Cần vị trí chính xác',
      message:
        'Điện thoại chỉ chia sẻ vị trí gần đúng. Hãy bật Vị trí chính xác cho Turnbloom trong Cài đặt.',
    },
    noFix: {
      title: 'Không tìm được vị trí của bạn',
      message: 'Hãy bật Wi-Fi hoặc đến gần cửa sổ rồi thử lại.',
    },
    stale: {
      title: 'Vị trí của bạn đã cũ',
      message:
        'Điện thoại báo vị trí từ lúc trước. Hãy đợi vài giây rồi thử lại.',
    },
    mocked: {
      title: 'Vị trí này là giả lập',
      message: 'Hãy tắt ứng dụng đang thay đổi vị trí của bạn rồi thử lại.',
    },
  },
  notClockedIn: 'Chưa vào ca',
  clockIn: 'Vào ca',
  clockInHint:
    'Bấm khi bạn đến {{shop}}. Vị trí chỉ được kiểm tra một lần, không bị theo dõi.',
  locating: 'Đang tìm vị trí của bạn…',
  clockingIn: 'Đang vào ca…',
  clockedIn: 'Bạn đã vào ca',
  clockInFailed: 'Chưa vào ca được',
  offlineMessage:
    'Cần có mạng để vào ca. Hãy kiểm tra Wi-Fi hoặc dữ liệu di động rồi thử lại.',
  workedEarlier: 'Hôm nay bạn đã làm {{duration}}',
  outOfZone: {
    title: 'Bạn đang cách tiệm khoảng {{distance}}',
    message:
      'Chỉ vào ca được trong phạm vi {{radiusM}} m quanh {{shop}}. Hãy thử lại khi bạn đến nơi.',
    shop: 'Tiệm',
    you: 'Bạn',
  },
  lowAccuracy: {
    title: 'Vị trí của bạn chưa đủ chính xác',
    message:
      'Hãy bật Wi-Fi hoặc đến gần cửa sổ rồi thử lại. Quản lý cũng có thể vào ca giúp bạn.',
  },
  clockedInAt: 'Vào ca lúc {{time}}',
  workedToday: 'đã làm hôm nay',
  workedThisShift: 'đã làm trong ca này',
  sinceClockIn: 'từ lúc vào ca, tính cả giờ nghỉ',
  workedDuration: 'Đã làm {{duration}}',
  autoBreak: {
    upcoming: 'Nghỉ tự động sau {{duration}}',
    afterTurn: 'Xong tua này bạn sẽ được nghỉ',
    afterColleague: 'Giờ nghỉ của bạn chờ người khác nghỉ xong',
    due: 'Đã đến giờ nghỉ tự động',
  },
  startBreak: 'Bắt đầu nghỉ',
  endBreak: 'Kết thúc nghỉ',
  breakStarted: 'Chúc bạn nghỉ thoải mái',
  breakEnded: 'Bạn đã trở lại thứ tự tua',
  startedAutomatically: 'Tự động bắt đầu',
  startedAt: 'Bắt đầu lúc {{time}}',
  breakLeft: 'thời gian nghỉ còn lại',
  breakOver: 'Đã hết giờ nghỉ',
  backAt: 'Trở lại lúc {{time}}',
  thisShift: 'Ca này',
  showAll: 'Xem cả {{total}}',
  showLatest: 'Thu gọn',
  eventsUnavailable: 'Chưa tải được các tua và giờ nghỉ của bạn.',
  events: {
    clockedIn: 'Vào ca',
    clockedOut: 'Ra ca',
    distance: 'Cách tiệm {{meters}} m',
    atShop: 'Tại tiệm',
    byManager: 'Do quản lý chấm',
    break: 'Giờ nghỉ',
    automatic: 'Tự động',
    inProgress: 'Đang diễn ra',
    notStarted: 'Chưa bắt đầu',
  },
  earlierShift: {
    message:
      'Ca đó vẫn đang mở. Nếu bạn quên ra ca, hãy nhờ quản lý đóng ca đúng giờ bạn về.',
    managerMessage:
      'Ca đó vẫn đang mở. Nếu bạn quên ra ca, hãy đóng ca đúng giờ bạn về.',
    correct: 'Sửa ca này',
  },
  clockOut: 'Ra ca',
  clockedOut: 'Bạn đã ra ca',
  clockOutSheet: {
    title: 'Ra ca bây giờ?',
    message: 'Bạn sẽ rời thứ tự tua cho đến khi vào ca lại.',
    dayTotal: 'Tổng cộng hôm nay: {{duration}}',
    earlierShift:
      'Ca này bắt đầu từ ngày trước. Nếu bạn đã về sớm hơn, quản lý cần sửa lại giờ.',
    dismiss: 'Làm tiếp',
  },
  blocked: {
    clockOut: 'Bạn đang có khách. Xong tua này là bạn có thể ra ca.',
    startBreak: 'Bạn đang có khách. Xong tua này là bạn có thể nghỉ.',
    openTurn: 'Mở tua của tôi',
  },
  breakLength: 'Nghỉ {{duration}}',
} satisfies typeof en;
